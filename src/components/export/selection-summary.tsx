import Layers from "lucide-react-native/icons/layers";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { joinDetails } from "@/components/runs/join-details";
import { CardGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { ExportSelection } from "@/hooks/use-export";
import { useFormatter } from "@/hooks/use-formatter";
import { getDirection } from "@/timing/speed-range";

interface SelectionProps {
  selection: ExportSelection;
}

function RunsRow({ selection: { runIds, previewRuns } }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatRange } = useFormatter();

  if (runIds.length === 1) {
    const [run] = previewRuns;
    const rangeLabel = formatRange(run);
    return (
      <ListRow
        isPlain
        title={run.name ?? rangeLabel}
        subtitle={joinDetails([
          run.name && rangeLabel,
          run.vehicleName,
          formatDayAndTime(run.startedAt),
        ])}
        leading={<IconTile {...DIRECTION_STYLES[getDirection(run)]} />}
      />
    );
  }
  const remainingCount = runIds.length - previewRuns.length;
  return (
    <ListRow
      isPlain
      title={t("common.runCount", { count: runIds.length })}
      subtitle={joinDetails([
        ...previewRuns.map((run) => run.name ?? formatRange(run)),
        remainingCount > 0 && t("export.moreRuns", { count: remainingCount }),
      ])}
      leading={<IconTile icon={Layers} tone="accent" />}
    />
  );
}

/** Says what the file will contain. Every format includes the positions that were recorded. */
export function SelectionSummary({ selection }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CardGroup>
      <RunsRow selection={selection} />
      {selection.positionedRunCount > 0 ? (
        <ListRow
          isPlain
          title={t("export.withPositionsTitle")}
          subtitle={t("export.withPositionsMessage")}
          leading={<IconTile icon={MapPin} tone="warning" />}
        />
      ) : (
        <ListRow
          isPlain
          title={t("export.withoutPositionsTitle")}
          subtitle={t("export.withoutPositionsMessage")}
          leading={<IconTile icon={MapPinOff} />}
        />
      )}
    </CardGroup>
  );
}
