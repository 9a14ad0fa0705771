import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackButton, Header } from "@/components/navigation/header";
import { NtripEditor } from "@/components/ntrip/ntrip-editor";
import { MissingSensorScreen } from "@/components/sensors/sensor-states";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/screen-states";
import { useNtripSettings } from "@/hooks/use-ntrip";
import { useSensor } from "@/hooks/use-sensors";

export default function NtripScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const sensor = useSensor(id);
  const { data: settings, error, refetch } = useNtripSettings(id);

  if (!sensor) return <MissingSensorScreen />;
  if (settings !== undefined) return <NtripEditor sensorId={id} settings={settings} />;
  return (
    <Screen header={<Header title={t("ntrip.caster")} leading={<BackButton />} />}>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
    </Screen>
  );
}
