import { router } from "expo-router";
import CarFront from "lucide-react-native/icons/car-front";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { usePhoneGps, type ActiveSource } from "@/hooks/use-active-source";
import { useDeviceServices } from "@/hooks/use-device-services";

export function NoVehicleNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon={CarFront}
      tone="accent"
      title={t("home.addVehicleTitle")}
      message={t("home.addVehicleMessage")}
      actions={[
        {
          label: t("vehicle.add"),
          icon: Plus,
          variant: "primary",
          onPress: () => router.navigate("/vehicle/new"),
        },
      ]}
    />
  );
}

/** Explains why `source` cannot time a run yet, and offers the ways to change that. */
export function SourceNotice({ source }: { source: ActiveSource }): ReactNode {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const phoneGps = usePhoneGps();
  const pairSensor = { label: t("home.pairSensor"), onPress: () => router.navigate("/sensors") };

  if (source.type === "phone" && source.needsPermission) {
    return (
      <Notice
        icon={MapPin}
        tone="braking"
        title={t("home.permissionTitle")}
        message={t("home.permissionMessage")}
        actions={[{ label: t("home.allowLocation"), onPress: phoneGps.requestAccess }, pairSensor]}
      />
    );
  }
  if (source.type !== "none") return null;

  const openAppSettings = { label: t("common.openSettings"), onPress: system.openAppSettings };
  const remedies = {
    locationDenied: openAppSettings,
    locationApproximate: openAppSettings,
    locationServicesOff: { ...openAppSettings, onPress: system.openLocationSettings },
    gpsFailed: { label: t("common.retry"), onPress: phoneGps.refreshStatus },
    obdSpeedLimit: { label: t("home.changeRange"), onPress: () => router.navigate("/range") },
  };
  return (
    <Notice
      icon={source.reason === "obdSpeedLimit" ? TriangleAlert : MapPinOff}
      title={t(`home.noSource.${source.reason}.title`)}
      message={t(`home.noSource.${source.reason}.message`)}
      actions={[remedies[source.reason], pairSensor]}
    />
  );
}
