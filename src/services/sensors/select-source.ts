import type { Sensor } from "@/database/schema";
import { MAX_OBD_SPEED_KMH } from "@/protocols/elm327-session";
import type { PhoneGpsStatus } from "@/store/phone-gps-store";
import type { SpeedRange } from "@/timing/speed-range";
import { convertToMps } from "@/timing/units";
import type { SpeedSource } from "../speed-source";
import type { ConnectionState, SensorKind } from "./types";

const KINDS_BY_PRIORITY: SensorKind[] = ["obd", "rtk", "gnss"];
const MAX_OBD_SPEED_MPS = convertToMps(MAX_OBD_SPEED_KMH, "kmh");

export type NoSourceReason =
  "obdSpeedLimit" | "locationDenied" | "locationApproximate" | "locationServicesOff" | "gpsFailed";

/** "undetermined" is usable: the permission is requested when the run is armed. */
const REASON_BY_LOCATION_ACCESS: Record<PhoneGpsStatus, NoSourceReason | null> = {
  granted: null,
  undetermined: null,
  denied: "locationDenied",
  approximate: "locationApproximate",
  servicesOff: "locationServicesOff",
  failed: "gpsFailed",
};

export type SourceSelection =
  | { type: "sensor"; sensor: Sensor; speedSource: SpeedSource }
  | { type: "phone" }
  | { type: "none"; reason: NoSourceReason };

export interface SourceSelectionInput {
  sensors: Sensor[];
  connections: Record<string, ConnectionState>;
  isPhoneGpsPreferred: boolean;
  locationAccess: PhoneGpsStatus;
  range: SpeedRange | null;
}

/** A braking run arms above its from speed, so that speed must be below the limit. */
function isWithinObdLimit({ fromSpeed, toSpeed, unit }: SpeedRange): boolean {
  return (
    convertToMps(fromSpeed, unit) < MAX_OBD_SPEED_MPS &&
    convertToMps(toSpeed, unit) <= MAX_OBD_SPEED_MPS
  );
}

function getPriorityIndex({ preferred, kind }: Sensor): number {
  return preferred ? -1 : KINDS_BY_PRIORITY.indexOf(kind);
}

/** Phone GPS if the user chose it, then the preferred sensor, OBD, RTK, GNSS and phone GPS. */
export function selectSource(input: SourceSelectionInput): SourceSelection {
  const { sensors, connections, range } = input;
  const locationReason = REASON_BY_LOCATION_ACCESS[input.locationAccess];
  if (input.isPhoneGpsPreferred && !locationReason) return { type: "phone" };

  const candidates = sensors.flatMap((sensor) => {
    const state = connections[sensor.id];
    return state?.status === "connected"
      ? { sensor, speedSource: state.connection.speedSource }
      : [];
  });
  const [bestCandidate] = candidates
    .filter(({ sensor }) => sensor.kind !== "obd" || !range || isWithinObdLimit(range))
    .sort((first, second) => getPriorityIndex(first.sensor) - getPriorityIndex(second.sensor));

  if (bestCandidate) return { type: "sensor", ...bestCandidate };
  if (!locationReason) return { type: "phone" };
  return { type: "none", reason: candidates.length > 0 ? "obdSpeedLimit" : locationReason };
}
