import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import type { TintTone } from "@/components/ui/tint";
import type { Sensor } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveSignal } from "@/hooks/use-live-signal";
import type { ConnectionState } from "@/services/sensors/types";
import type { SpeedSource } from "@/services/speed-source";
import { describeConnection, getConnectionFailure } from "./describe-connection";

const STATUS_TONES: Record<ConnectionState["status"], TintTone> = {
  connected: "accent",
  connecting: "warning",
  waiting: "warning",
  disconnected: "secondary",
};

/** A component of its own, so that a sample renders only the figure. */
function LiveSpeed({ source }: { source: SpeedSource | null }): ReactNode {
  const { getSpeed } = useFormatter();
  const signal = useLiveSignal(source);
  return <Figure testID="sensor-speed" quantity={signal && getSpeed(signal.sample.speedMps)} />;
}

export function SensorSpeedCard(props: { sensor: Sensor; state: ConnectionState }): ReactNode {
  const { sensor, state } = props;
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const failure = getConnectionFailure(state);
  const isConnected = state.status === "connected";
  return (
    <Card isHero className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline">{t(`sensors.kinds.${sensor.kind}`)}</Text>
        <Badge label={describeConnection(state, t)} tone={STATUS_TONES[state.status]} hasDot />
      </View>
      <LiveSpeed source={isConnected ? state.connection.speedSource : null} />
      {failure && failure !== "bluetoothUnavailable" && (
        <Text tone="warning">{t(`sensors.failures.${failure}`)}</Text>
      )}
      <Text variant="caption">
        {!isConnected && sensor.lastConnectedAt
          ? t("sensors.lastConnected", { time: formatDayAndTime(sensor.lastConnectedAt) })
          : t("home.liveSpeed")}
      </Text>
    </Card>
  );
}
