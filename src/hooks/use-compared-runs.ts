import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import {
  listCompareCandidates,
  type CompareCandidates,
} from "@/database/queries/compare-candidates";
import { listRunsWithTraces, type RunWithTrace } from "@/database/queries/run-traces";
import { useAppRuntime } from "./use-app-runtime";

/** Keeps the previous selection's runs while a changed selection loads, so nothing flickers. */
export function useComparedRuns(runIds: string[]): UseQueryResult<RunWithTrace[]> {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: ["comparedRuns", runIds],
    queryFn: () => listRunsWithTraces(database, runIds),
    placeholderData: keepPreviousData,
  });
}

/** Loads the runs that can join `runIds`, matched to the range of `baseline`. */
export function useCompareCandidates(
  runIds: string[],
  baseline: RunWithTrace | undefined,
): UseQueryResult<CompareCandidates> {
  const { database } = useAppRuntime();
  const range = baseline
    ? { fromSpeed: baseline.fromSpeed, toSpeed: baseline.toSpeed, unit: baseline.unit }
    : null;
  return useQuery({
    queryKey: ["compareCandidates", range, runIds],
    queryFn: () => listCompareCandidates(database, range, runIds),
    placeholderData: keepPreviousData,
  });
}
