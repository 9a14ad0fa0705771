import type { LucideIcon } from "lucide-react-native";
import Plug from "lucide-react-native/icons/plug";
import Satellite from "lucide-react-native/icons/satellite";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import type { SensorKind } from "@/services/sensors/types";

export const SENSOR_ICONS: Record<SensorKind, LucideIcon> = {
  obd: Plug,
  gnss: Satellite,
  rtk: SatelliteDish,
};
