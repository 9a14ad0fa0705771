import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useDeviceServices } from "@/hooks/use-device-services";
import { useSensorState } from "@/hooks/use-sensors";

/** Renders nothing while Bluetooth is usable. */
export function BluetoothNotice(): ReactNode {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const bluetoothState = useSensorState((state) => state.bluetoothState);
  if (bluetoothState === "on" || bluetoothState === "unknown") return null;

  const openSettings = { label: t("common.openSettings"), onPress: system.openAppSettings };
  return (
    <Notice
      icon={BluetoothOff}
      title={t(`sensors.bluetooth.${bluetoothState}.title`)}
      message={t(`sensors.bluetooth.${bluetoothState}.message`)}
      actions={bluetoothState === "denied" ? [openSettings] : undefined}
    />
  );
}

/** Renders nothing unless the last scan failed. */
export function ScanFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const scan = useSensorState((state) => state.scan);
  if (scan.status !== "failed") return null;

  const label = t("common.openSettings");
  const actionsByCause = {
    locationDenied: [{ label, onPress: system.openAppSettings }],
    locationOff: [{ label, onPress: system.openLocationSettings }],
    scanFailed: undefined,
  };
  return (
    <Notice
      icon={scan.cause === "scanFailed" ? BluetoothOff : MapPinOff}
      title={t(`sensors.scanFailures.${scan.cause}.title`)}
      message={t(`sensors.scanFailures.${scan.cause}.message`)}
      actions={actionsByCause[scan.cause]}
    />
  );
}
