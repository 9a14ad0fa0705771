import Check from "lucide-react-native/icons/check";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { RunRow } from "@/components/runs/run-row";
import { Icon } from "@/components/ui/icon";
import type { ListRowProps } from "@/components/ui/list-row";
import { useDeleteRun } from "@/hooks/use-delete-run";
import type { RunSelection } from "@/hooks/use-results-selection";
import { SwipeToDelete } from "./swipe-to-delete";

interface ResultRowProps extends ComponentProps<typeof RunRow> {
  selection: RunSelection;
}

function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const stateClasses = isChecked ? "border-primary bg-primary" : "border-label";
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full border-2 ${stateClasses}`}>
      {isChecked && <Icon icon={Check} tone="onPrimary" size={16} />}
    </View>
  );
}

/** A run that can be opened, swiped away or long-pressed; in selection mode, a checkbox. */
export function ResultRow({ selection, ...rowProps }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const deleteRun = useDeleteRun();
  const runId = rowProps.run.id;
  const isSelected = selection.runIds.has(runId);
  const toggleRun = (): void => selection.toggleRun(runId);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "delete") deleteRun.mutate(runId);
    if (nativeEvent.actionName === "select") toggleRun();
  }

  const modeProps: Partial<ListRowProps> = selection.isActive
    ? {
        role: "checkbox",
        "aria-checked": isSelected,
        isHighlighted: isSelected,
        leading: <Checkbox isChecked={isSelected} />,
        onPress: toggleRun,
      }
    : {
        accessibilityActions: [
          { name: "delete", label: t("common.delete") },
          { name: "select", label: t("results.selection.select") },
        ],
        onAccessibilityAction: handleAccessibilityAction,
      };

  return (
    <SwipeToDelete
      itemId={runId}
      isEnabled={!selection.isActive}
      onDelete={() => deleteRun.mutateAsync(runId)}
      renderRow={(isSwiping) => (
        <RunRow {...rowProps} {...modeProps} disabled={isSwiping} onLongPress={toggleRun} />
      )}
    />
  );
}
