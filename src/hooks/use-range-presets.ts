import {
  activateRange,
  deleteRangePreset,
  MAX_PRESET_COUNT,
} from "@/database/queries/range-presets";
import type { RangePreset } from "@/database/schema";
import type { SpeedRange } from "@/timing/speed-range";
import { useDatabaseMutation, usePreloadedQuery, type DatabaseMutation } from "./use-database";
import { useDeviceServices } from "./use-device-services";
import { useSettings } from "./use-settings";

export { MAX_PRESET_COUNT };

export function useRangePresets(): RangePreset[] {
  return usePreloadedQuery("rangePresets");
}

/** Falls back to the first preset when the active one was deleted. */
export function useActiveRange(): RangePreset | undefined {
  const presets = useRangePresets();
  const { activeRangeId } = useSettings();
  return presets.find((preset) => preset.id === activeRangeId) ?? presets.at(0);
}

export function useActivateRange(): DatabaseMutation<SpeedRange> {
  const { createId } = useDeviceServices();
  return useDatabaseMutation((database, range: SpeedRange) =>
    activateRange(database, range, createId()),
  );
}

export function useDeleteRangePreset(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteRangePreset);
}
