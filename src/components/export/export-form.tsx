import ImageIcon from "lucide-react-native/icons/image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { openWithRuns } from "@/components/runs/run-routes";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { MAX_COMPARED_RUN_COUNT } from "@/hooks/use-comparison";
import { useExportTask, type ExportSelection } from "@/hooks/use-export";
import { EXPORT_FORMATS, type ExportFormat } from "@/services/export/export-formats";
import { ExportFooter } from "./export-footer";
import { FormatOption } from "./format-option";
import { SelectionSummary } from "./selection-summary";

interface ExportFormProps {
  header: ReactNode;
  selection: ExportSelection;
}

export function ExportForm({ header, selection }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>("csv");
  const task = useExportTask(selection.runIds);
  const isRunning = task.state.status === "running";

  function selectFormat(nextFormat: ExportFormat): void {
    setFormat(nextFormat);
    task.reset();
  }

  return (
    <Screen header={header} footer={<ExportFooter task={task} format={format} />}>
      <ScreenScrollView>
        <SelectionSummary selection={selection} />
        <SectionHeader title={t("export.format")} />
        <View role="radiogroup" aria-label={t("export.format")} className="gap-2">
          {EXPORT_FORMATS.map((option) => (
            <FormatOption
              key={option}
              format={option}
              selection={selection}
              isSelected={option === format}
              isDisabled={isRunning}
              onPress={() => selectFormat(option)}
            />
          ))}
        </View>
        {selection.runIds.length <= MAX_COMPARED_RUN_COUNT && (
          <View className="mt-2">
            <ListRow
              title={t("run.shareImage")}
              subtitle={t("export.imageHint")}
              leading={<IconTile icon={ImageIcon} />}
              hasChevron
              disabled={isRunning}
              onPress={() => openWithRuns("/share", selection.runIds)}
            />
          </View>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
