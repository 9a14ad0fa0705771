import { useTranslation } from "react-i18next";
import { getRunRecord, insertRunRecord } from "@/database/queries/run-records";
import { deleteRuns } from "@/database/queries/runs";
import { useDatabaseMutation, type DatabaseMutation } from "./use-database";
import { useToast } from "./use-toast";

/** Deletes the run with the given id at once, and offers Undo in a toast. */
export function useDeleteRun(): DatabaseMutation<string> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const restoreRun = useDatabaseMutation(insertRunRecord);
  return useDatabaseMutation(async (database, runId: string) => {
    const record = await getRunRecord(database, runId);
    if (!record) return;
    await deleteRuns(database, [runId]);
    showToast({
      message: t("run.deleted"),
      action: { label: t("common.undo"), onPress: () => restoreRun.mutate(record) },
    });
  });
}
