import type { UseQueryResult } from "@tanstack/react-query";
import { useRef } from "react";
import type { RunGroup } from "@/database/queries/run-groups";
import { getRunRecord, type RunRecord } from "@/database/queries/run-records";
import { updateRunText } from "@/database/queries/runs";
import type { Run } from "@/database/schema";
import type { RunTextField } from "@/services/forms/run-form";
import { isSameRange } from "@/timing/speed-range";
import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from "./use-database";
import { useRunGroups } from "./use-run-statistics";

/** The data is null when the run does not exist. */
export function useRunRecord(id: string): UseQueryResult<RunRecord | null> {
  return useDatabaseQuery(["runRecord", id], (database) => getRunRecord(database, id));
}

/** Returns the best run with the same vehicle, range and rollout as `run`. */
export function useBestRun(run: Run): RunGroup["bestRun"] {
  const runGroup = useRunGroups().find(
    (group) =>
      group.vehicleId === run.vehicleId &&
      group.rolloutFt === run.rolloutFt &&
      isSameRange(group, run),
  );
  return runGroup?.bestRun ?? null;
}

export function useSaveRunText(id: string, field: RunTextField): DatabaseMutation<string | null> {
  return useDatabaseMutation((database, text: string | null) =>
    updateRunText(database, id, { [field]: text }),
  );
}

/** Wraps an action that leaves the screen. Only the first call runs, so it navigates once. */
export function useExitAction(action: () => unknown): () => void {
  const wasCalledRef = useRef(false);
  return () => {
    if (wasCalledRef.current) return;
    wasCalledRef.current = true;
    action();
  };
}
