import { router } from "expo-router";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardGroup } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useDeleteAllData } from "@/hooks/use-backup";
import { useToast } from "@/hooks/use-toast";

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const deleteAllData = useDeleteAllData();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmDeletion(): void {
    deleteAllData.mutate(undefined, {
      onSuccess: () => showToast({ message: t("settings.deleteAll.done") }),
      onSettled: () => setIsDialogOpen(false),
    });
  }

  return (
    <>
      <CardGroup>
        <ListRow
          isPlain
          hasChevron
          leading={<IconTile icon={DatabaseBackup} tone="accent" />}
          title={t("backup.title")}
          subtitle={t("settings.backupExplanation")}
          onPress={() => router.navigate("/backup")}
        />
        <ListRow
          isPlain
          leading={<IconTile icon={Trash2} tone="destructive" />}
          title={t("settings.deleteAll.title")}
          titleTone="destructive"
          subtitle={t("settings.deleteAll.explanation")}
          onPress={() => setIsDialogOpen(true)}
        />
      </CardGroup>
      {isDialogOpen && (
        <Dialog
          icon={Trash2}
          title={t("settings.deleteAll.question")}
          message={t("settings.deleteAll.warning")}
          confirm={{
            label: t("common.delete"),
            variant: "destructive",
            isBusy: deleteAllData.isPending,
            onPress: confirmDeletion,
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
