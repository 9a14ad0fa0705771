import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { MAX_COMPARED_RUN_COUNT, MIN_COMPARED_RUN_COUNT } from "@/store/compare-store";
import { useAppRuntime } from "./use-app-runtime";
import { useToast } from "./use-toast";

export { MAX_COMPARED_RUN_COUNT, MIN_COMPARED_RUN_COUNT };

interface Comparison {
  /** The first run is the baseline. A deleted run leaves the list by itself. */
  runIds: string[];
  /** These two return false, and show the reason, when the limit refuses the change. */
  setRuns(runIds: string[]): boolean;
  toggleRun(runId: string): boolean;
}

export function useComparison(): Comparison {
  const { t } = useTranslation();
  const { compareStore } = useAppRuntime();
  const { showToast } = useToast();
  const runIds = useStore(compareStore, (state) => state.runIds);

  function setRuns(nextRunIds: string[]): boolean {
    const isAllowed = nextRunIds.length <= MAX_COMPARED_RUN_COUNT;
    if (isAllowed) compareStore.setState({ runIds: nextRunIds });
    else showToast({ message: t("run.compareLimit", { max: MAX_COMPARED_RUN_COUNT }) });
    return isAllowed;
  }

  return {
    runIds,
    setRuns,
    toggleRun: (runId) =>
      setRuns(runIds.includes(runId) ? runIds.filter((id) => id !== runId) : [...runIds, runId]),
  };
}
