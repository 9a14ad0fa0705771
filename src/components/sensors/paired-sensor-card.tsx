import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "@/components/runs/join-details";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { Sensor } from "@/database/schema";
import { useNtripFailure } from "@/hooks/use-ntrip";
import { useSourcePreference } from "@/hooks/use-sensor-preference";
import { useConnectionState } from "@/hooks/use-sensors";
import { describeConnection } from "./describe-connection";
import { ConsolePreview } from "./sensor-console";
import { SensorFigureSummary } from "./sensor-figures";
import { SENSOR_ICONS } from "./sensor-icons";

export function PairedSensorCard({ sensor }: { sensor: Sensor }): ReactNode {
  const { t } = useTranslation();
  const state = useConnectionState(sensor.id);
  const isPreferred = useSourcePreference() === sensor;
  const ntripFailure = useNtripFailure(sensor.id);
  const isConnected = state.status === "connected";
  return (
    <Card className="overflow-hidden p-0">
      <ListRow
        isPlain
        hasChevron
        title={sensor.name}
        subtitle={joinDetails([t(`sensors.kinds.${sensor.kind}`), describeConnection(state, t)])}
        badges={isPreferred && <Badge label={t("sensors.preferred")} tone="accent" />}
        leading={
          <IconTile icon={SENSOR_ICONS[sensor.kind]} tone={isConnected ? "accent" : "secondary"} />
        }
        onPress={() => router.navigate(`/sensor/${sensor.id}`)}
      />
      {isConnected && (
        <View className="gap-3 px-3.5 pb-3.5">
          <SensorFigureSummary sensorId={sensor.id} />
          {ntripFailure && (
            <Badge label={t("ntrip.states.unavailable")} tone="warning" icon={TriangleAlert} />
          )}
          <ConsolePreview connection={state.connection} />
        </View>
      )}
    </Card>
  );
}
