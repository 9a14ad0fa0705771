import { useInfiniteQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import {
  listBestRuns,
  listRecentTimes,
  listRuns,
  type RunCursor,
  type RunListItem,
  type RunTime,
} from "@/database/queries/runs";
import type { SpeedRange } from "@/timing/speed-range";
import { useAppRuntime } from "./use-app-runtime";
import { useDatabaseQuery } from "./use-database";
import type { ResultsFilter } from "./use-results-filter";

const PAGE_SIZE = 50;
/** More points than this overlap on a narrow phone. */
const MAX_TREND_POINT_COUNT = 30;

export interface Results {
  /** The runs of all loaded pages; undefined until the first page arrives. */
  runs: RunListItem[] | undefined;
  error: Error | null;
  loadNextPage(): void;
  reload(): void;
}

/** Best times has one run for each vehicle, range and rollout, and is a single page. */
export function useResults(filter: ResultsFilter): Results {
  const { database } = useAppRuntime();
  const isFocused = useIsFocused();
  const { data, error, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ["results", filter],
    queryFn: ({ pageParam }) =>
      filter.isBestOnly
        ? listBestRuns(database, filter)
        : listRuns(database, filter, PAGE_SIZE, pageParam ?? undefined),
    initialPageParam: null as RunCursor | null,
    getNextPageParam: (page) => (filter.isBestOnly ? null : page.at(PAGE_SIZE - 1)),
    select: joinPages,
    // Every write reloads all loaded pages. A hidden screen defers that until it is shown.
    enabled: isFocused,
  });
  return {
    runs: data,
    error,
    // Cancelling the reload that follows a write would keep outdated pages.
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
    reload: () => void refetch(),
  };
}

function joinPages({ pages }: { pages: RunListItem[][] }): RunListItem[] {
  return pages.flat();
}

export function useRecentTimes(vehicleId: string, range: SpeedRange): UseQueryResult<RunTime[]> {
  return useDatabaseQuery(["recentTimes", vehicleId, range], (database) =>
    listRecentTimes(database, { vehicleId, range }, MAX_TREND_POINT_COUNT),
  );
}
