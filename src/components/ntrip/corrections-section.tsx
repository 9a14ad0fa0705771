import { router } from "expo-router";
import RadioTower from "lucide-react-native/icons/radio-tower";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "@/components/runs/join-details";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { useNtripConfig, useNtripState } from "@/hooks/use-ntrip";
import { CorrectionsNotice } from "./corrections-notice";

/** The state of a receiver's corrections, and the way to their settings. */
export function CorrectionsSection({ sensorId }: { sensorId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: config, isPending } = useNtripConfig(sensorId);
  const state = useNtripState(sensorId);
  if (isPending) return null;

  function describeState(): string {
    if (!config) return t("ntrip.setUp");
    if (!config.enabled) return t("ntrip.states.off");
    // The notice above the row already states the failure.
    if (state === "unavailable") return t("ntrip.caster");
    return t(`ntrip.states.${state ?? "waitingForReceiver"}`);
  }

  return (
    <>
      <SectionHeader title={t("ntrip.title")} />
      <CorrectionsNotice sensorId={sensorId} />
      <ListRow
        hasChevron
        title={describeState()}
        subtitle={config ? joinDetails([config.host, config.mountpoint]) : t("ntrip.setUpHint")}
        leading={
          <IconTile icon={RadioTower} tone={state === "streaming" ? "accent" : "secondary"} />
        }
        onPress={() => router.navigate(`/sensor/${sensorId}/ntrip`)}
      />
    </>
  );
}
