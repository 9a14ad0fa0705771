import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "@/components/navigation/failure-screens";
import { BackButton, Header } from "@/components/navigation/header";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/screen-states";
import { useSensorManager, useSensorState } from "@/hooks/use-sensors";

/** Fills the body of a `Screen` until the paired sensors have been read. */
export function SensorsPendingState(): ReactNode {
  const loadError = useSensorState((state) => state.loadError);
  const sensorManager = useSensorManager();
  return loadError ? (
    <ErrorState error={loadError} onRetry={sensorManager.start} />
  ) : (
    <LoadingState />
  );
}

/** For a route whose sensor id is not among the paired sensors. */
export function MissingSensorScreen(): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useSensorState((state) => state.isLoaded);
  if (isLoaded) return <NotFoundScreen title={t("sensors.notFound")} />;
  return (
    <Screen header={<Header title="" leading={<BackButton />} />}>
      <SensorsPendingState />
    </Screen>
  );
}
