import type { UseQueryResult } from "@tanstack/react-query";
import type { RunGroup } from "@/database/queries/run-groups";
import { findLastCompleteRun, listRuns, type RunListItem } from "@/database/queries/runs";
import type { Run } from "@/database/schema";
import { isSameRange, type SpeedRange } from "@/timing/speed-range";
import { useDatabaseQuery, usePreloadedQuery } from "./use-database";
import { useSettings } from "./use-settings";

const RECENT_RUN_COUNT = 5;

interface RangeStatistics {
  runCount: number;
  /** The best time with the current rollout setting. */
  bestDurationMs: number | null;
}

export function useRunGroups(): RunGroup[] {
  return usePreloadedQuery("runGroups");
}

export function useRangeStatistics(
  vehicleId: string | undefined,
  range: SpeedRange,
): RangeStatistics {
  const settings = useSettings();
  const rolloutFt = range.fromSpeed === 0 ? settings.rolloutFt : 0;
  const groups = useRunGroups().filter(
    (group) => group.vehicleId === vehicleId && isSameRange(group, range),
  );
  return {
    runCount: groups.reduce((count, group) => count + group.runCount, 0),
    bestDurationMs:
      groups.find((group) => group.rolloutFt === rolloutFt)?.bestRun?.durationMs ?? null,
  };
}

export function useLastCompleteRun(
  vehicleId: string,
  range: SpeedRange,
): UseQueryResult<Run | null> {
  return useDatabaseQuery(["lastCompleteRun", vehicleId, range], (database) =>
    findLastCompleteRun(database, { vehicleId, range }),
  );
}

export function useRecentRuns(vehicleId: string): UseQueryResult<RunListItem[]> {
  return useDatabaseQuery(["recentRuns", vehicleId], (database) =>
    listRuns(database, { vehicleId }, RECENT_RUN_COUNT),
  );
}
