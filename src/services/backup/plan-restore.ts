import type { Snapshot } from "@/database/queries/backup";
import { MAX_PRESET_COUNT } from "@/database/queries/range-presets";
import type { RangePreset, Vehicle } from "@/database/schema";
import { isSameRange } from "@/timing/speed-range";

export interface RestorePlan {
  /** True for an install without vehicles: the backup's presets and settings replace its own. */
  isFreshInstall: boolean;
  vehicles: Vehicle[];
  presets: RangePreset[];
  runIds: Set<string>;
  /** Missing presets that do not fit within `MAX_PRESET_COUNT`. */
  skippedPresetCount: number;
}

export interface RestoreSummary {
  replacesSettings: boolean;
  addedVehicleCount: number;
  addedPresetCount: number;
  addedRunCount: number;
  skippedPresetCount: number;
}

/** Selects the parts of `backup` that `stored` lacks. */
export function planRestore(stored: Snapshot, backup: Snapshot): RestorePlan {
  const isFreshInstall = stored.vehicles.length === 0;
  const keptPresets = isFreshInstall ? [] : stored.presets;
  const missingPresets = backup.presets.filter(
    (preset) => !keptPresets.some((kept) => kept.id === preset.id || isSameRange(kept, preset)),
  );
  const presets = missingPresets.slice(0, Math.max(0, MAX_PRESET_COUNT - keptPresets.length));
  const storedVehicleIds = new Set(stored.vehicles.map((vehicle) => vehicle.id));
  const storedRunIds = new Set(stored.runIds);
  return {
    isFreshInstall,
    vehicles: backup.vehicles.filter((vehicle) => !storedVehicleIds.has(vehicle.id)),
    presets,
    runIds: new Set(backup.runIds.filter((runId) => !storedRunIds.has(runId))),
    skippedPresetCount: missingPresets.length - presets.length,
  };
}

export function summarizePlan(plan: RestorePlan): RestoreSummary {
  return {
    replacesSettings: plan.isFreshInstall,
    addedVehicleCount: plan.vehicles.length,
    addedPresetCount: plan.presets.length,
    addedRunCount: plan.runIds.size,
    skippedPresetCount: plan.skippedPresetCount,
  };
}
