import type { UseQueryResult } from "@tanstack/react-query";
import { listRunsWithTraces, type RunWithTrace } from "@/database/queries/run-traces";
import { useDatabaseQuery } from "./use-database";

export function useRunsWithTraces(runIds: string[]): UseQueryResult<RunWithTrace[]> {
  return useDatabaseQuery(["runsWithTraces", runIds], (database) =>
    listRunsWithTraces(database, runIds),
  );
}
