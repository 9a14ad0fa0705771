import Bluetooth from "lucide-react-native/icons/bluetooth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { joinDetails } from "@/components/runs/join-details";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { FieldError } from "@/components/ui/text-field";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { useSensorManager, useSensorState } from "@/hooks/use-sensors";
import { useToast } from "@/hooks/use-toast";
import type { ScanResult } from "@/services/sensors/types";
import { useColors } from "@/theme/theme-scope";
import { SENSOR_ICONS } from "./sensor-icons";
import { SignalBars } from "./signal-bars";

export function NearbyDeviceRow({ device }: { device: ScanResult }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber, formatQuantity } = useFormatter();
  const { isCompact } = useLayout();
  const { showToast } = useToast();
  const sensorManager = useSensorManager();
  const pairing = useSensorState(({ pairing: state }) =>
    state.status !== "idle" && state.bleId === device.bleId ? state : null,
  );
  const { name, guessedKind, rssiDbm } = device;
  const isPairing = pairing?.status === "pairing";
  const details = joinDetails([
    t(`sensors.kinds.${guessedKind ?? "unknown"}`),
    rssiDbm !== null && formatQuantity({ value: formatNumber(rssiDbm), unit: t("sensors.dbm") }),
  ]);

  async function pairDevice(): Promise<void> {
    const { status } = await sensorManager.pair(device);
    if (status === "paired") showToast({ message: t("sensors.pairedToast", { name }) });
  }

  return (
    <Card className="overflow-hidden p-0">
      <ListRow
        isPlain
        title={name}
        subtitle={isPairing ? t("sensors.states.connecting") : details}
        aria-busy={isPairing}
        onPress={pairDevice}
        leading={
          !isCompact && <IconTile icon={guessedKind ? SENSOR_ICONS[guessedKind] : Bluetooth} />
        }
        trailing={
          isPairing ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <>
              {rssiDbm !== null && <SignalBars rssiDbm={rssiDbm} />}
              <Text weight="semibold" tone="accent" maxFontSizeMultiplier={1.4}>
                {t(pairing ? "common.retry" : "sensors.connect")}
              </Text>
            </>
          )
        }
      />
      {pairing?.status === "failed" && (
        <View className="px-3.5 pb-3">
          <FieldError message={t(`sensors.failures.${pairing.cause}`)} />
        </View>
      )}
    </Card>
  );
}
