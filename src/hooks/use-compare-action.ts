import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/ui/button";
import type { Run } from "@/database/schema";
import { MIN_COMPARED_RUN_COUNT, useComparison } from "./use-comparison";
import { useToast } from "./use-toast";

/** Compare is in the drawer, which is already on the stack below this screen. */
export function openComparison(): void {
  router.dismissTo("/compare");
}

/** Returns the button that marks `run` for comparison, or removes the mark. */
export function useCompareAction(run: Run): ButtonProps {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { runIds, toggleRun } = useComparison();

  function markRun(): void {
    if (run.status === "aborted") return showToast({ message: t("runDetail.cannotCompare") });
    if (!toggleRun(run.id)) return;
    const count = runIds.length + 1;
    if (count < MIN_COMPARED_RUN_COUNT) return showToast({ message: t("runDetail.markAnother") });
    showToast({
      message: t("runDetail.markedCount", { count }),
      action: { label: t("runDetail.openCompare"), onPress: openComparison },
    });
  }

  function unmarkRun(): void {
    toggleRun(run.id);
    showToast({ message: t("runDetail.unmarked") });
  }

  return runIds.includes(run.id)
    ? { label: t("runDetail.marked"), icon: Check, onPress: unmarkRun }
    : { label: t("run.compare"), icon: GitCompareArrows, onPress: markRun };
}
