import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/ui/dialog";
import { Metric, MetricRow } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import { usePickBackup, useRestoreBackup } from "@/hooks/use-backup";
import { useFormatter } from "@/hooks/use-formatter";
import type { ValidatedBackup } from "@/services/backup/validate-backup";
import { TaskCard } from "./task-card";

interface RestoreDialogProps {
  backup: ValidatedBackup;
  onConfirm(): void;
  onCancel(): void;
}

function RestoreDialog({
  backup: { createdAt, preview },
  onConfirm,
  onCancel,
}: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate, formatNumber } = useFormatter();
  return (
    <Dialog
      icon={ArchiveRestore}
      title={t("backup.restore.question", { date: formatFullDate(createdAt) })}
      message={t(
        preview.replacesSettings
          ? "backup.restore.replacesSettings"
          : "backup.restore.keepsSettings",
      )}
      confirm={{ label: t("backup.restore.confirm"), onPress: onConfirm }}
      onCancel={onCancel}
    >
      <MetricRow>
        <Metric
          label={t("home.runs")}
          quantity={{ value: `+${formatNumber(preview.addedRunCount)}` }}
        />
        <Metric
          label={t("navigation.vehicles")}
          quantity={{ value: `+${formatNumber(preview.addedVehicleCount)}` }}
        />
        <Metric
          label={t("backup.restore.ranges")}
          quantity={{ value: `+${formatNumber(preview.addedPresetCount)}` }}
        />
      </MetricRow>
      {preview.skippedPresetCount > 0 && (
        <Text variant="caption" tone="warning">
          {t("backup.restore.skippedRanges", { count: preview.skippedPresetCount })}
        </Text>
      )}
    </Dialog>
  );
}

export function RestoreBackupCard(): ReactNode {
  const { t } = useTranslation();
  const pick = usePickBackup();
  const restore = useRestoreBackup();
  const pickedBackup = pick.state.status === "success" ? pick.state.value : null;
  // At most one of the two tasks is not idle.
  const isRestoring = restore.state.status !== "idle";
  const { state, cancel } = isRestoring ? restore : pick;

  function pickBackup(): void {
    restore.reset();
    void pick.start();
  }

  function startRestore(backup: ValidatedBackup): void {
    pick.reset();
    void restore.start(backup);
  }

  function discardBackup(backup: ValidatedBackup): void {
    backup.document.discard();
    pick.reset();
  }

  function getErrorMessage(): string | undefined {
    if (restore.state.status === "cancelled") return t("backup.restore.cancelled");
    if (state.status !== "failed") return undefined;
    return t(`backup.restore.failures.${state.failure.cause}`, { replace: state.failure });
  }

  const progressLabel = t(isRestoring ? "backup.restore.progress" : "backup.restore.checking");
  return (
    <>
      <TaskCard
        icon={ArchiveRestore}
        title={t("backup.restore.title")}
        explanation={t("backup.restore.explanation")}
        action={{ label: t("backup.restore.action"), variant: "secondary", onPress: pickBackup }}
        progress={
          state.status === "running"
            ? { label: progressLabel, fraction: state.fraction, onCancel: cancel }
            : undefined
        }
        successMessage={
          restore.state.status === "success"
            ? t("backup.restore.done", { count: restore.state.value.addedRunCount })
            : undefined
        }
        errorMessage={getErrorMessage()}
      />
      {pickedBackup && (
        <RestoreDialog
          backup={pickedBackup}
          onConfirm={() => startRestore(pickedBackup)}
          onCancel={() => discardBackup(pickedBackup)}
        />
      )}
    </>
  );
}
