import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Share from "lucide-react-native/icons/share";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { ExportTask } from "@/hooks/use-export";
import type { ExportFormat } from "@/services/export/export-formats";
import type { ColorToken } from "@/theme/tokens";

interface OutcomeProps {
  icon: LucideIcon;
  tone: ColorToken;
  message: string;
}

function Outcome({ icon, tone, message }: OutcomeProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 px-1">
      <Icon icon={icon} tone={tone} />
      <Text role="alert" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

function TaskStatus({ task: { state, cancel } }: { task: ExportTask }): ReactNode {
  const { t } = useTranslation();
  switch (state.status) {
    case "idle":
      return null;
    case "running":
      return (
        <View className="flex-row items-center gap-3 pl-1">
          <View className="flex-1 gap-1.5">
            <Text variant="caption">{t("export.inProgress")}</Text>
            <ProgressBar label={t("export.inProgress")} fraction={state.fraction} />
          </View>
          <Button label={t("common.cancel")} variant="outline" size="small" onPress={cancel} />
        </View>
      );
    case "success": {
      const message = t("export.created", { fileName: state.value.fileName });
      return <Outcome icon={CircleCheck} tone="accent" message={message} />;
    }
    case "cancelled":
      return <Outcome icon={CircleSlash} tone="secondary" message={t("export.cancelled")} />;
    case "failed": {
      const message = t(`export.failures.${state.failure.cause}`);
      return <Outcome icon={CircleAlert} tone="destructive" message={message} />;
    }
  }
}

interface ExportFooterProps {
  task: ExportTask;
  format: ExportFormat;
}

/** The main button keeps its position while the task runs, so a double tap cannot hit Cancel. */
export function ExportFooter({ task, format }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-2.5">
      <TaskStatus task={task} />
      <Button
        label={t("export.start", { format: format.toUpperCase() })}
        icon={Share}
        isBusy={task.state.status === "running"}
        onPress={() => task.start(format)}
      />
    </View>
  );
}
