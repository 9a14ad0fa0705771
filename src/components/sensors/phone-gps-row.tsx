import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "@/components/runs/join-details";
import { Badge } from "@/components/ui/badge";
import { Button, type ButtonProps } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { usePhoneGps } from "@/hooks/use-active-source";
import { useDeviceServices } from "@/hooks/use-device-services";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { useLiveSignal } from "@/hooks/use-live-signal";
import { useSetSourcePreference, useSourcePreference } from "@/hooks/use-sensor-preference";

const STATUS_KEYS = {
  granted: "signal.waitingForFix",
  undetermined: "sensors.phone.permissionPending",
  denied: "home.noSource.locationDenied.title",
  approximate: "home.noSource.locationApproximate.title",
  servicesOff: "home.noSource.locationServicesOff.title",
  failed: "home.noSource.gpsFailed.title",
} as const;

export function PhoneGpsRow(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getAccuracy, getRate } = useFormatter();
  const { isCompact } = useLayout();
  const { system } = useDeviceServices();
  const { source, status, requestAccess, refreshStatus } = usePhoneGps();
  const signal = useLiveSignal(status === "granted" ? source : null);
  const isPreferred = useSourcePreference() === "phone";
  const setPreference = useSetSourcePreference();

  const openSettings = { label: t("common.openSettings"), onPress: system.openAppSettings };
  const actionsByStatus: Record<typeof status, ButtonProps> = {
    granted: { label: t("sensors.phone.prefer"), onPress: () => setPreference.mutate("phone") },
    undetermined: { label: t("sensors.phone.allow"), onPress: requestAccess },
    denied: openSettings,
    approximate: openSettings,
    servicesOff: { ...openSettings, onPress: system.openLocationSettings },
    failed: { label: t("common.retry"), onPress: refreshStatus },
  };
  const clearPreference = {
    label: t("sensors.phone.clearPreference"),
    onPress: () => setPreference.mutate("automatic"),
  };

  const accuracyCm = signal?.sample.accuracyCm;
  const figures = joinDetails([
    accuracyCm !== undefined &&
      t("signal.accuracy", { value: formatQuantity(getAccuracy(accuracyCm)) }),
    signal && signal.rateHz > 0 && formatQuantity(getRate(signal.rateHz)),
  ]);
  return (
    <ListRow
      title={t("sources.internal")}
      subtitle={figures || t(STATUS_KEYS[status])}
      badges={isPreferred && <Badge label={t("sensors.preferred")} tone="accent" />}
      leading={!isCompact && <IconTile icon={Smartphone} tone={signal ? "accent" : "secondary"} />}
      action={
        <Button
          variant="link"
          size="small"
          className="-mr-2 max-w-36"
          {...(isPreferred ? clearPreference : actionsByStatus[status])}
        />
      }
    />
  );
}
