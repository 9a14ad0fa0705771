import Braces from "lucide-react-native/icons/braces";
import Gauge from "lucide-react-native/icons/gauge";
import Route from "lucide-react-native/icons/route";
import Table from "lucide-react-native/icons/table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon";
import { OptionRow } from "@/components/ui/option-row";
import type { ExportSelection } from "@/hooks/use-export";
import { getFileFormat, type ExportFormat } from "@/services/export/export-formats";

const FORMAT_ICONS = { csv: Table, json: Braces, gpx: Route, vbo: Gauge };

interface FormatOptionProps {
  format: ExportFormat;
  selection: ExportSelection;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function FormatOption({
  format,
  selection,
  isSelected,
  isDisabled,
  onPress,
}: FormatOptionProps): ReactNode {
  const { t } = useTranslation();
  const runCount = selection.runIds.length;
  const skippedRunCount = format === "gpx" ? runCount - selection.positionedRunCount : 0;
  const isAvailable = skippedRunCount < runCount;
  const isArchive = getFileFormat(format, runCount).suffix.endsWith(".zip");

  function describeFormat(): string {
    if (!isAvailable) return t("export.gpxUnavailable");
    const purpose = t(`export.formats.${format}`);
    if (skippedRunCount === 0) return purpose;
    return `${purpose}\n${t("export.gpxSkipsRuns", { count: skippedRunCount })}`;
  }

  return (
    <OptionRow
      title={format.toUpperCase()}
      titleTone={isAvailable ? "content" : "label"}
      subtitle={describeFormat()}
      badges={isArchive && <Badge label={t("export.archive")} />}
      leading={<IconTile icon={FORMAT_ICONS[format]} tone={isSelected ? "accent" : "secondary"} />}
      isSelected={isSelected}
      disabled={isDisabled || !isAvailable}
      onPress={onPress}
    />
  );
}
