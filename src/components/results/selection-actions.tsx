import { router } from "expo-router";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openWithRuns } from "@/components/runs/run-routes";
import { ActionBar } from "@/components/ui/action-bar";
import { Dialog } from "@/components/ui/dialog";
import type { Run } from "@/database/schema";
import {
  MAX_COMPARED_RUN_COUNT,
  MIN_COMPARED_RUN_COUNT,
  useComparison,
} from "@/hooks/use-comparison";
import { useDeleteRuns, type RunSelection } from "@/hooks/use-results-selection";
import { useToast } from "@/hooks/use-toast";

interface SelectionActionsProps {
  selection: RunSelection;
  loadedRuns: Run[];
}

export function SelectionActions({ selection, loadedRuns }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const comparison = useComparison();
  const deleteRuns = useDeleteRuns();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const runIds = [...selection.runIds];
  const count = runIds.length;
  const isDisabled = count === 0;

  function compareRuns(): void {
    if (count < MIN_COMPARED_RUN_COUNT || count > MAX_COMPARED_RUN_COUNT) {
      showToast({ message: t("results.selection.compareCount", { max: MAX_COMPARED_RUN_COUNT }) });
    } else if (loadedRuns.some((run) => run.status === "aborted" && selection.runIds.has(run.id))) {
      showToast({ message: t("results.selection.compareAborted") });
    } else {
      comparison.setRuns(runIds);
      router.navigate("/compare");
    }
  }

  function confirmDelete(): void {
    deleteRuns.mutate(runIds, {
      onSuccess() {
        showToast({ message: t("results.selection.deleted", { count }) });
        selection.exit();
      },
      // The dialog would cover the toast that names the cause.
      onError: () => setIsConfirmingDelete(false),
    });
  }

  return (
    <>
      <ActionBar
        leading={{
          label: t("common.delete"),
          icon: Trash2,
          isDisabled,
          onPress: () => setIsConfirmingDelete(true),
        }}
        primary={{
          label: t("run.compare"),
          icon: GitCompareArrows,
          isDisabled,
          onPress: compareRuns,
        }}
        trailing={{
          label: t("run.export"),
          icon: Share,
          isDisabled,
          onPress: () => openWithRuns("/export", runIds),
        }}
      />
      {isConfirmingDelete && (
        <Dialog
          icon={Trash2}
          title={t("results.selection.deleteTitle", { count })}
          message={t("results.selection.deleteMessage")}
          confirm={{
            label: t("common.delete"),
            variant: "destructive",
            isBusy: deleteRuns.isPending,
            onPress: confirmDelete,
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
