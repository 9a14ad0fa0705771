import { updateSettings } from "@/database/queries/settings";
import type { Sensor } from "@/database/schema";
import { useDatabaseMutation, type DatabaseMutation } from "./use-database";
import { useSensorManager, useSensorState } from "./use-sensors";
import { useSettings } from "./use-settings";

/** The user's override of the source priority. */
export type SourcePreference = "automatic" | "phone" | Sensor;

/** Phone GPS takes precedence over a preferred sensor, as it does in `selectSource`. */
export function useSourcePreference(): SourcePreference {
  const preferredSensor = useSensorState(({ sensors }) =>
    sensors.find((sensor) => sensor.preferred),
  );
  return useSettings().isPhoneGpsPreferred ? "phone" : (preferredSensor ?? "automatic");
}

export function useSetSourcePreference(): DatabaseMutation<SourcePreference> {
  const sensorManager = useSensorManager();
  return useDatabaseMutation(async (database, preference: SourcePreference) => {
    await sensorManager.setPreferred(typeof preference === "string" ? null : preference.id);
    await updateSettings(database, { isPhoneGpsPreferred: preference === "phone" });
  });
}
