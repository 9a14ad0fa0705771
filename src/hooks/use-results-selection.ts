import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { deleteRuns, listBestRuns, listRunIds } from "@/database/queries/runs";
import { useAndroidBack } from "./use-android-back";
import { useAppRuntime } from "./use-app-runtime";
import { useDatabaseMutation, type DatabaseMutation } from "./use-database";
import type { ResultsFilter } from "./use-results-filter";
import { useToast } from "./use-toast";

export interface RunSelection {
  isActive: boolean;
  /** In the order of selection. */
  runIds: ReadonlySet<string>;
  /** Enters selection mode with no run selected. */
  selectNone(): void;
  /** Includes the matching runs of pages that are not loaded. */
  selectAll(filter: ResultsFilter): Promise<void>;
  /** Also enters selection mode. */
  toggleRun(runId: string): void;
  exit(): void;
}

const NO_RUN_IDS: ReadonlySet<string> = new Set();

export function useRunSelection(): RunSelection {
  const { t } = useTranslation();
  const { database } = useAppRuntime();
  const { showToast } = useToast();
  const [runIds, setRunIds] = useState<ReadonlySet<string> | null>(null);
  const exit = useCallback(() => setRunIds(null), []);

  useAndroidBack(runIds !== null, exit);
  // Exits on blur, because another screen can delete a selected run.
  useFocusEffect(useCallback(() => exit, [exit]));

  async function selectAll(filter: ResultsFilter): Promise<void> {
    try {
      const matchingIds = filter.isBestOnly
        ? (await listBestRuns(database, filter)).map((run) => run.id)
        : await listRunIds(database, filter);
      setRunIds((currentIds) => currentIds && new Set(matchingIds));
    } catch {
      showToast({ message: t("errors.loadFailed"), isError: true });
    }
  }

  function toggleRun(runId: string): void {
    setRunIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(runId)) nextIds.add(runId);
      return nextIds;
    });
  }

  return {
    isActive: runIds !== null,
    runIds: runIds ?? NO_RUN_IDS,
    selectNone: () => setRunIds(NO_RUN_IDS),
    selectAll,
    toggleRun,
    exit,
  };
}

export function useDeleteRuns(): DatabaseMutation<string[]> {
  return useDatabaseMutation(deleteRuns);
}
