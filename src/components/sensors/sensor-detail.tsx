import Bluetooth from "lucide-react-native/icons/bluetooth";
import Star from "lucide-react-native/icons/star";
import Trash2 from "lucide-react-native/icons/trash-2";
import Unplug from "lucide-react-native/icons/unplug";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackButton, Header, navigateBack } from "@/components/navigation/header";
import { CorrectionsSection } from "@/components/ntrip/corrections-section";
import { Button, IconButton } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { IconTile } from "@/components/ui/icon";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { SwitchRow } from "@/components/ui/switch-row";
import type { Sensor } from "@/database/schema";
import { useLayout } from "@/hooks/use-layout";
import { useSetSourcePreference, useSourcePreference } from "@/hooks/use-sensor-preference";
import { useConnectionState, useForgetSensor, useSensorManager } from "@/hooks/use-sensors";
import { BluetoothNotice } from "./bluetooth-notice";
import { SensorConsole } from "./sensor-console";
import { SensorFigureCards } from "./sensor-figures";
import { SensorSpeedCard } from "./sensor-speed-card";

export function SensorDetail({ sensor }: { sensor: Sensor }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const sensorManager = useSensorManager();
  const state = useConnectionState(sensor.id);
  const isPreferred = useSourcePreference() === sensor;
  const setPreference = useSetSourcePreference();
  const forgetSensor = useForgetSensor();
  const [isForgetDialogOpen, setIsForgetDialogOpen] = useState(false);
  const isReceiver = sensor.kind !== "obd";

  function confirmForget(): void {
    setIsForgetDialogOpen(false);
    // Leaving first keeps the screen from showing that its sensor no longer exists.
    navigateBack();
    forgetSensor.mutate(sensor.id);
  }

  return (
    <Screen
      header={
        <Header
          title={sensor.name}
          leading={<BackButton />}
          trailing={
            <IconButton
              icon={Trash2}
              tone="destructive"
              label={t("sensors.forget.label")}
              onPress={() => setIsForgetDialogOpen(true)}
            />
          }
        />
      }
      footer={
        state.status === "disconnected" ? (
          <Button
            label={t("sensors.connect")}
            icon={Bluetooth}
            className="flex-1"
            onPress={() => sensorManager.connect(sensor.id)}
          />
        ) : (
          <Button
            label={t(
              state.status === "connected" ? "sensors.disconnect" : "sensors.stopConnecting",
            )}
            icon={Unplug}
            variant="secondary"
            className="flex-1"
            onPress={() => sensorManager.disconnect(sensor.id)}
          />
        )
      }
    >
      <ScreenScrollView>
        <BluetoothNotice />
        <SensorSpeedCard sensor={sensor} state={state} />
        {state.status === "connected" && <SensorFigureCards sensorId={sensor.id} />}
        <SwitchRow
          title={t("sensors.source.title")}
          subtitle={t("sensors.preferHint")}
          leading={
            !isCompact && <IconTile icon={Star} tone={isPreferred ? "accent" : "secondary"} />
          }
          isOn={isPreferred}
          onChange={(isOn) => setPreference.mutate(isOn ? sensor : "automatic")}
        />
        {isReceiver && <CorrectionsSection sensorId={sensor.id} />}
        {state.status === "connected" && <SensorConsole connection={state.connection} />}
      </ScreenScrollView>
      {isForgetDialogOpen && (
        <Dialog
          icon={Trash2}
          title={t("sensors.forget.title", { name: sensor.name })}
          message={t(isReceiver ? "sensors.forget.receiverMessage" : "sensors.forget.message")}
          confirm={{
            label: t("sensors.forget.confirm"),
            variant: "destructive",
            onPress: confirmForget,
          }}
          onCancel={() => setIsForgetDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
