import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  buildComparison,
  type ComparisonEntry,
  type RunComparison,
} from "@/components/compare/build-comparison";
import { hasMixedRanges, hasMixedValues } from "@/components/compare/comparison-notes";
import { listSplitRows } from "@/components/compare/comparison-splits";
import {
  describeDelta,
  formatResultTime,
  formatSharedRange,
  formatSplitRange,
  listNoteMessages,
} from "@/components/compare/comparison-text";
import { OverlayChart } from "@/components/compare/overlay-chart";
import { SeriesMark } from "@/components/compare/series-mark";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { joinDetails } from "@/components/runs/join-details";
import { Icon } from "@/components/ui/icon";
import type { RunWithTrace } from "@/database/queries/run-traces";
import { useFormatter } from "@/hooks/use-formatter";
import { MISSING_VALUE } from "@/i18n/formatter";
import type { SpeedRange } from "@/timing/speed-range";
import { CardFrame } from "./card-frame";
import { CardText } from "./card-text";

const CHART_HEIGHT = 160;
const MAX_SPLIT_ROW_COUNT = 5;

interface EntryRowProps {
  entry: ComparisonEntry;
  comparison: RunComparison;
}

function EntryRow({ entry, comparison }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { run, result, uncertaintyMs } = entry;
  const delta = comparison.sharedRange && describeDelta(entry, formatter, t);
  // An image outlives "Today", so it shows the full date.
  const date = formatter.formatFullDate(run.startedAt);
  return (
    <View className="flex-row items-center gap-2.5 rounded-input bg-control px-3 py-2">
      <SeriesMark {...entry.style} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <CardText variant="row" className="shrink">
            {run.name ?? date}
          </CardText>
          {run.qualityFlags.length > 0 && <Icon icon={TriangleAlert} tone="warning" size={14} />}
        </View>
        <CardText variant="caption">
          {joinDetails([
            hasMixedValues(comparison, "vehicleId") && run.vehicleName,
            hasMixedRanges(comparison) && formatter.formatRange(run),
            run.name ? date : formatter.formatTime(run.startedAt),
            t(`sources.${run.source}`),
            result &&
              run.direction === "decel" &&
              formatter.formatQuantity(formatter.getDistance(result.distanceM)),
          ])}
        </CardText>
      </View>
      <View className="items-end">
        <View className="flex-row items-baseline gap-1">
          <CardText variant="title" isTabular>
            {formatResultTime(entry, formatter)}
          </CardText>
          {uncertaintyMs !== null && (
            <CardText variant="caption" isTabular>
              {formatter.formatUncertainty(uncertaintyMs)}
            </CardText>
          )}
        </View>
        {delta && (
          <CardText variant="caption" weight="semibold" tone={delta.tone} isTabular>
            {delta.text}
          </CardText>
        )}
      </View>
    </View>
  );
}

interface SplitGridProps {
  entries: ComparisonEntry[];
  sharedRange: SpeedRange;
}

function SplitGrid({ entries, sharedRange }: SplitGridProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View>
      <View className="flex-row items-center pb-1.5">
        <CardText variant="overline" className="w-28">
          {t("compare.splits.heading", { unit: t(`units.${sharedRange.unit}`) })}
        </CardText>
        {entries.map(({ run, style }) => (
          <View key={run.id} className="flex-1 items-end">
            <SeriesMark {...style} />
          </View>
        ))}
      </View>
      {listSplitRows(entries, sharedRange, MAX_SPLIT_ROW_COUNT).map(({ range, cells }) => (
        <View key={range.toSpeed} className="flex-row border-t border-line py-1">
          <CardText variant="caption" isTabular className="w-28">
            {formatSplitRange(range, formatter)}
          </CardText>
          {cells.map(({ entry, segment, isFastest }) => (
            <CardText
              key={entry.run.id}
              variant="caption"
              weight={isFastest ? "bold" : "regular"}
              tone={isFastest ? "accent" : "content"}
              isTabular
              className="flex-1 text-right"
            >
              {segment ? formatter.getDuration(segment.durationMs).value : MISSING_VALUE}
            </CardText>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ComparisonCard({ runs }: { runs: RunWithTrace[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const comparison = buildComparison(runs);
  const { entries, sharedRange } = comparison;
  const { tone } = DIRECTION_STYLES[runs[0].direction];
  const notes = listNoteMessages(comparison, formatter, t);
  return (
    <CardFrame tone={tone} caption={t("shareCard.comparison")}>
      <View>
        <CardText variant="metric" tone={tone}>
          {formatSharedRange(comparison, formatter, t)}
        </CardText>
        <CardText variant="row">
          {joinDetails([...new Set(runs.map(({ vehicleName }) => vehicleName))])}
        </CardText>
      </View>
      <View className="gap-1">
        {entries.map((entry) => (
          <EntryRow key={entry.run.id} entry={entry} comparison={comparison} />
        ))}
      </View>
      <OverlayChart comparison={comparison} view="speed" height={CHART_HEIGHT} />
      {sharedRange && <SplitGrid entries={entries} sharedRange={sharedRange} />}
      {notes.length > 0 && (
        <CardText variant="caption" tone="label">
          {notes.join("\n")}
        </CardText>
      )}
    </CardFrame>
  );
}
