import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCreateBackup } from "@/hooks/use-backup";
import { TaskCard } from "./task-card";

export function CreateBackupCard(): ReactNode {
  const { t } = useTranslation();
  const { state, start, cancel } = useCreateBackup();
  return (
    <TaskCard
      icon={Share}
      title={t("backup.create.title")}
      explanation={t("backup.create.explanation")}
      action={{ label: t("backup.create.action"), onPress: start }}
      progress={
        state.status === "running"
          ? { label: t("backup.create.progress"), fraction: state.fraction, onCancel: cancel }
          : undefined
      }
      successMessage={state.status === "success" ? t("backup.create.done") : undefined}
      errorMessage={
        state.status === "failed" ? t(`backup.create.failures.${state.failure.cause}`) : undefined
      }
    />
  );
}
