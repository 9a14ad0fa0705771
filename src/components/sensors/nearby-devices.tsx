import { router } from "expo-router";
import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useSensorState } from "@/hooks/use-sensors";
import { useColors } from "@/theme/theme-scope";
import { ScanFailureNotice } from "./bluetooth-notice";
import { NearbyDeviceRow } from "./nearby-device-row";

/** Gives the reason for the Bluetooth permission before the first scan requests it. */
function PairingIntroduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isHero className="items-center gap-2">
      <IconTile icon={BluetoothSearching} tone="accent" isLarge />
      <Text variant="title" role="heading" className="mt-2 text-center">
        {t("sensors.introduction.title")}
      </Text>
      <Text tone="secondary" className="text-center">
        {t("sensors.introduction.message")}
      </Text>
      <Text variant="caption" className="mt-1 text-center">
        {t("sensors.introduction.permission")}
      </Text>
    </Card>
  );
}

function ScanProgress(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible className="flex-row items-center gap-2">
      <ActivityIndicator size="small" color={colors.label} />
      <Text variant="caption">{t("sensors.scanning")}</Text>
    </View>
  );
}

function NothingFoundNotice({ hasSensors }: { hasSensors: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon={SearchX}
      tone="secondary"
      title={t(hasSensors ? "sensors.nothingElseFound" : "sensors.nothingFound")}
      message={t("sensors.scanAdvice")}
      actions={[
        { label: t("sensors.showAccessories"), onPress: () => router.navigate("/accessories") },
      ]}
    />
  );
}

export function NearbyDevices(): ReactNode {
  const { t } = useTranslation();
  const bluetoothState = useSensorState((state) => state.bluetoothState);
  const scanStatus = useSensorState((state) => state.scan.status);
  const scanResults = useSensorState((state) => state.scanResults);
  const sensors = useSensorState((state) => state.sensors);
  const devices = scanResults.filter(
    (device) => !sensors.some(({ bleId }) => bleId === device.bleId),
  );
  const hasSensors = sensors.length > 0;

  if (bluetoothState !== "on" && bluetoothState !== "unknown") return null;
  const isIdle = scanStatus === "idle" || scanStatus === "waiting";
  if (isIdle && devices.length === 0) return hasSensors ? null : <PairingIntroduction />;
  const isEveryResultPaired = scanResults.length > 0 && devices.length === 0;
  if (scanStatus === "finished" && isEveryResultPaired) return null;

  return (
    <>
      <SectionHeader
        title={t("sensors.nearby")}
        trailing={scanStatus === "scanning" && <ScanProgress />}
      />
      <ScanFailureNotice />
      {devices.map((device) => (
        <NearbyDeviceRow key={device.bleId} device={device} />
      ))}
      {devices.length === 0 && scanStatus === "scanning" && (
        <Card>
          <Text variant="caption">{t("sensors.scanAdvice")}</Text>
        </Card>
      )}
      {devices.length === 0 && scanStatus === "finished" && (
        <NothingFoundNotice hasSensors={hasSensors} />
      )}
    </>
  );
}
