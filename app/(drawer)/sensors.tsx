import { router, useFocusEffect } from "expo-router";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Header, MenuButton } from "@/components/navigation/header";
import { BluetoothNotice } from "@/components/sensors/bluetooth-notice";
import { NearbyDevices } from "@/components/sensors/nearby-devices";
import { PairedSensorCard } from "@/components/sensors/paired-sensor-card";
import { PhoneGpsRow } from "@/components/sensors/phone-gps-row";
import { ScanButton } from "@/components/sensors/scan-button";
import { SensorsPendingState } from "@/components/sensors/sensor-states";
import { SourcePicker } from "@/components/sensors/source-picker";
import { IconButton } from "@/components/ui/button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { useSensorManager, useSensorState } from "@/hooks/use-sensors";

export default function SensorsScreen(): ReactNode {
  const { t } = useTranslation();
  const sensorManager = useSensorManager();
  const isLoaded = useSensorState((state) => state.isLoaded);
  const sensors = useSensorState((state) => state.sensors);

  // The scan stops when the screen loses focus.
  useFocusEffect(useCallback(() => sensorManager.stopScan, [sensorManager]));

  return (
    <Screen
      header={
        <Header
          title={t("navigation.sensors")}
          leading={<MenuButton />}
          trailing={
            <IconButton
              icon={CircleQuestionMark}
              label={t("sensors.showAccessories")}
              onPress={() => router.navigate("/accessories")}
            />
          }
        />
      }
      footer={isLoaded && <ScanButton />}
    >
      {isLoaded ? (
        <ScreenScrollView>
          <BluetoothNotice />
          {sensors.length > 0 && (
            <>
              <SourcePicker />
              <SectionHeader title={t("sensors.paired")} />
            </>
          )}
          {sensors.map((sensor) => (
            <PairedSensorCard key={sensor.id} sensor={sensor} />
          ))}
          <NearbyDevices />
          <SectionHeader title={t("sensors.phone.title")} />
          <PhoneGpsRow />
        </ScreenScrollView>
      ) : (
        <SensorsPendingState />
      )}
    </Screen>
  );
}
