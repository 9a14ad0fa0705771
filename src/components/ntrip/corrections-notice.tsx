import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useNtripFailure, useRetryNtrip } from "@/hooks/use-ntrip";

/** Says why the corrections of `sensorId` are unavailable, and renders nothing otherwise. */
export function CorrectionsNotice({ sensorId }: { sensorId: string }): ReactNode {
  const { t } = useTranslation();
  const cause = useNtripFailure(sensorId);
  const retryNtrip = useRetryNtrip(sensorId);
  if (!cause) return null;

  const actions = [
    { label: t("common.retry"), onPress: retryNtrip },
    { label: t("ntrip.edit"), onPress: () => router.navigate(`/sensor/${sensorId}/ntrip`) },
  ];
  return (
    <Notice
      icon={TriangleAlert}
      title={t("ntrip.states.unavailable")}
      message={t(`ntrip.failures.${cause}`)}
      // The client reconnects by itself when the phone is back online.
      actions={cause === "offline" ? undefined : actions}
    />
  );
}
