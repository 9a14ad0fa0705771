import { useStore } from "zustand";
import type { Sensor } from "@/database/schema";
import type { PhoneGps } from "@/services/phone-gps";
import { selectSource, type NoSourceReason } from "@/services/sensors/select-source";
import type { SpeedSource } from "@/services/speed-source";
import type { PhoneGpsStatus } from "@/store/phone-gps-store";
import type { SpeedRange } from "@/timing/speed-range";
import { useAppRuntime } from "./use-app-runtime";
import { useSettings } from "./use-settings";

export type ActiveSource =
  | { type: "sensor"; speedSource: SpeedSource; sensor: Sensor }
  | { type: "phone"; speedSource: SpeedSource; needsPermission: boolean }
  | { type: "none"; reason: NoSourceReason };

export function usePhoneGps(): PhoneGps & { status: PhoneGpsStatus } {
  const { phoneGps, phoneGpsStore } = useAppRuntime();
  return { ...phoneGps, status: useStore(phoneGpsStore, (state) => state.status) };
}

/** Returns the source that would time `range` now. */
export function useActiveSource(range: SpeedRange | undefined): ActiveSource {
  const { sensorStore } = useAppRuntime();
  const { source: phoneSource, status } = usePhoneGps();
  const selection = selectSource({
    sensors: useStore(sensorStore, (state) => state.sensors),
    connections: useStore(sensorStore, (state) => state.connections),
    isPhoneGpsPreferred: useSettings().isPhoneGpsPreferred,
    locationAccess: status,
    range: range ?? null,
  });
  if (selection.type !== "phone") return selection;
  return { type: "phone", speedSource: phoneSource, needsPermission: status === "undetermined" };
}
