import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import ImageIcon from "lucide-react-native/icons/image";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "@/components/navigation/header";
import { openWithRuns } from "@/components/runs/run-routes";
import { IconButton } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import type { Run } from "@/database/schema";
import { openComparison } from "@/hooks/use-compare-action";
import { MIN_COMPARED_RUN_COUNT, useComparison } from "@/hooks/use-comparison";
import { useDeleteRun } from "@/hooks/use-delete-run";
import { useExitAction } from "@/hooks/use-run-detail";
import type { RunTextField } from "@/services/forms/run-form";

interface RunMenuProps {
  run: Run;
  onEdit(field: RunTextField): void;
}

export function RunMenu({ run, onEdit }: RunMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const canCompare = useComparison().runIds.length >= MIN_COMPARED_RUN_COUNT;
  const deleteRun = useDeleteRun();
  // Leaving first keeps this screen from showing its own run as not found.
  const leaveAndDelete = useExitAction(() => {
    navigateBack();
    deleteRun.mutate(run.id);
  });

  function renderItem(
    icon: LucideIcon,
    title: string,
    action: () => void,
    tone?: "destructive",
  ): ReactNode {
    return (
      <ListRow
        isPlain
        title={title}
        titleTone={tone}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => {
          setIsOpen(false);
          action();
        }}
      />
    );
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t("runDetail.menu")} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("runDetail.menu")}>
        <CardGroup>
          {renderItem(Pencil, t("runText.name.title"), () => onEdit("name"))}
          {renderItem(NotebookPen, t(run.note ? "runText.note.title" : "runText.addNote"), () =>
            onEdit("note"),
          )}
          {run.status === "complete" &&
            renderItem(ImageIcon, t("run.shareImage"), () => openWithRuns("/share", [run.id]))}
          {canCompare && renderItem(GitCompareArrows, t("runDetail.openCompare"), openComparison)}
          {renderItem(Trash2, t("runDetail.delete"), leaveAndDelete, "destructive")}
        </CardGroup>
      </Sheet>
    </>
  );
}
