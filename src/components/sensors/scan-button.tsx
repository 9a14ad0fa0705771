import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useSensorManager, useSensorState } from "@/hooks/use-sensors";

/** Starts or stops a scan. While a device is being paired, it cancels the pairing instead. */
export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  const sensorManager = useSensorManager();
  const bluetoothState = useSensorState((state) => state.bluetoothState);
  const isScanning = useSensorState((state) => state.scan.status === "scanning");
  const isPairing = useSensorState((state) => state.pairing.status === "pairing");
  const hasSensors = useSensorState((state) => state.sensors.length > 0);

  function startScan(): void {
    // Clears the failure of an earlier pairing.
    sensorManager.cancelPairing();
    void sensorManager.startScan();
  }

  if (isPairing) {
    return (
      <Button
        label={t("common.cancel")}
        variant="secondary"
        className="flex-1"
        onPress={sensorManager.cancelPairing}
      />
    );
  }
  return (
    <Button
      label={t(isScanning ? "sensors.stopScan" : "sensors.startScan")}
      icon={BluetoothSearching}
      variant={isScanning || hasSensors ? "secondary" : "primary"}
      className="flex-1"
      // After a denial the button stays enabled, because Android can show its prompt again.
      isDisabled={bluetoothState === "off" || bluetoothState === "unsupported"}
      onPress={isScanning ? sensorManager.finishScan : startScan}
    />
  );
}
