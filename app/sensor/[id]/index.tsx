import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SensorDetail } from "@/components/sensors/sensor-detail";
import { MissingSensorScreen } from "@/components/sensors/sensor-states";
import { useSensor } from "@/hooks/use-sensors";

export default function SensorDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sensor = useSensor(id);
  return sensor ? <SensorDetail sensor={sensor} /> : <MissingSensorScreen />;
}
