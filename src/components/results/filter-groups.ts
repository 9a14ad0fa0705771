import type { RunGroup } from "@/database/queries/run-groups";
import type { ResultsFilter } from "@/hooks/use-results-filter";
import { isSameRange, type SpeedRange } from "@/timing/speed-range";

export function filterGroups(groups: RunGroup[], { vehicleId, range }: ResultsFilter): RunGroup[] {
  return groups.filter(
    (group) =>
      (!vehicleId || group.vehicleId === vehicleId) && (!range || isSameRange(group, range)),
  );
}

export function countMatchingRuns(groups: RunGroup[], filter: ResultsFilter): number {
  const matchingGroups = filterGroups(groups, filter);
  if (filter.isBestOnly) return matchingGroups.filter((group) => group.bestRun).length;
  return matchingGroups.reduce((count, group) => count + group.runCount, 0);
}

export function listDistinctRanges(groups: RunGroup[]): SpeedRange[] {
  return groups
    .filter((group, index) => groups.findIndex((other) => isSameRange(other, group)) === index)
    .map(({ fromSpeed, toSpeed, unit }) => ({ fromSpeed, toSpeed, unit }));
}

/** True when the matching runs of `range` were timed both with and without rollout. */
export function hasMixedRollouts(
  groups: RunGroup[],
  vehicleId: string | undefined,
  range: SpeedRange,
): boolean {
  const rollouts = filterGroups(groups, { vehicleId, range }).map((group) => group.rolloutFt);
  return new Set(rollouts).size > 1;
}
