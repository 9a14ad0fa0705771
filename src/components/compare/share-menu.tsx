import FileDown from "lucide-react-native/icons/file-down";
import ImageIcon from "lucide-react-native/icons/image";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openWithRuns } from "@/components/runs/run-routes";
import { IconButton } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";

/** The header button that shares or exports the compared runs. */
export function ShareMenu({ runIds }: { runIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(pathname: "/export" | "/share"): void {
    setIsOpen(false);
    openWithRuns(pathname, runIds);
  }

  return (
    <>
      <IconButton
        icon={Share}
        label={t("compare.shareMenu")}
        isDisabled={runIds.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("compare.shareMenu")}>
        <ListRow
          title={t("run.shareImage")}
          subtitle={t("compare.shareImageDetail")}
          leading={<IconTile icon={ImageIcon} tone="accent" />}
          hasChevron
          onPress={() => openRoute("/share")}
        />
        <ListRow
          title={t("run.export")}
          subtitle={t("compare.exportDetail")}
          leading={<IconTile icon={FileDown} />}
          hasChevron
          onPress={() => openRoute("/export")}
        />
      </Sheet>
    </>
  );
}
