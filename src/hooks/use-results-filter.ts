import { useState } from "react";
import type { RunFilter } from "@/database/queries/runs";
import { isSameRange } from "@/timing/speed-range";
import { useRunGroups } from "./use-run-statistics";
import { useVehicles } from "./use-vehicles";

export interface ResultsFilter extends RunFilter {
  isBestOnly?: boolean;
}

/** Drops the vehicle when it is deleted, and the range when its last run is deleted. */
export function useResultsFilter(): [ResultsFilter, (filter: ResultsFilter) => void] {
  const [filter, setFilter] = useState<ResultsFilter>({});
  const vehicles = useVehicles();
  const groups = useRunGroups();
  const { vehicleId, range } = filter;

  if (vehicleId && !vehicles.some((vehicle) => vehicle.id === vehicleId)) {
    setFilter({ ...filter, vehicleId: undefined });
  } else if (range && !groups.some((group) => isSameRange(group, range))) {
    setFilter({ ...filter, range: undefined });
  }
  return [filter, setFilter];
}
