import { activateRange, listRangePresets } from "@/database/queries/range-presets";
import { updateSettings } from "@/database/queries/settings";
import type { AppSettings } from "@/database/schema";
import { getStandardRange } from "@/timing/speed-range";
import type { SpeedUnit } from "@/timing/units";
import { useDatabaseMutation, usePreloadedQuery, type DatabaseMutation } from "./use-database";
import { useDeviceServices } from "./use-device-services";

export function useSettings(): AppSettings {
  return usePreloadedQuery("settings");
}

export function useUpdateSettings(): DatabaseMutation<Partial<AppSettings>> {
  return useDatabaseMutation(updateSettings);
}

/** Also selects a range in the new unit: a saved one, or else the standard acceleration range. */
export function useChangeUnit(): DatabaseMutation<SpeedUnit> {
  const { createId } = useDeviceServices();
  const { activeRangeId } = useSettings();
  return useDatabaseMutation(async (database, unit: SpeedUnit) => {
    const presets = (await listRangePresets(database)).filter((preset) => preset.unit === unit);
    const range =
      presets.find(({ id }) => id === activeRangeId) ?? presets.at(0) ?? getStandardRange(unit);
    await updateSettings(database, { unit });
    await activateRange(database, range, createId());
  });
}
