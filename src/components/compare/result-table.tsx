import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "@/components/runs/join-details";
import { CardGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import type { ComparisonEntry, RunComparison } from "./build-comparison";
import { hasMixedRanges, hasMixedValues } from "./comparison-notes";
import {
  describeDelta,
  describeDistanceDelta,
  formatResultTime,
  getRunTitle,
  type DeltaDescription,
} from "./comparison-text";
import { SeriesMark } from "./series-mark";

function TimeCell({ entry }: { entry: ComparisonEntry }): ReactNode {
  const formatter = useFormatter();
  return (
    <View className="items-end gap-0.5">
      <Text variant="row" isTabular>
        {formatResultTime(entry, formatter)}
      </Text>
      {entry.uncertaintyMs !== null && (
        <Text variant="caption" isTabular>
          {formatter.formatUncertainty(entry.uncertaintyMs)}
        </Text>
      )}
    </View>
  );
}

interface ValueLineProps {
  hasDeltaColumn: boolean;
  delta: DeltaDescription | null;
  children: ReactNode;
}

/** A value with its delta beside it, or below it on a compact screen. */
function ValueLine({ hasDeltaColumn, delta, children }: ValueLineProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View className={isCompact ? "items-end gap-0.5" : "flex-row justify-end gap-1.5"}>
      {children}
      {hasDeltaColumn && (
        <View className="min-w-[72px] items-end">
          {delta && (
            <Text weight="semibold" tone={delta.tone} isTabular>
              {delta.text}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function ResultValues({
  entry,
  hasDeltas,
}: {
  entry: ComparisonEntry;
  hasDeltas: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View className="gap-1">
      <ValueLine hasDeltaColumn={hasDeltas} delta={describeDelta(entry, formatter, t)}>
        <TimeCell entry={entry} />
      </ValueLine>
      {entry.result && entry.run.direction === "decel" && (
        <ValueLine hasDeltaColumn={hasDeltas} delta={describeDistanceDelta(entry, formatter)}>
          <Text variant="row" isTabular>
            {formatter.formatQuantity(formatter.getDistance(entry.result.distanceM))}
          </Text>
        </ValueLine>
      )}
    </View>
  );
}

interface ResultTableProps {
  comparison: RunComparison;
  onPressEntry(entry: ComparisonEntry): void;
}

/** One row for each run. It is also the chart's legend. */
export function ResultTable({ comparison, onPressEntry }: ResultTableProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <CardGroup>
      {comparison.entries.map((entry) => {
        const { run } = entry;
        return (
          <ListRow
            key={run.id}
            isPlain
            title={getRunTitle(run, formatter)}
            subtitle={joinDetails([
              hasMixedValues(comparison, "vehicleId") && run.vehicleName,
              hasMixedRanges(comparison) && formatter.formatRange(run),
              run.name && formatter.formatDay(run.startedAt),
              t(`sources.${run.source}`),
            ])}
            badges={
              run.qualityFlags.length > 0 && (
                <View accessible role="img" aria-label={t("run.flagged")}>
                  <Icon icon={TriangleAlert} tone="warning" size={15} />
                </View>
              )
            }
            leading={<SeriesMark {...entry.style} />}
            trailing={<ResultValues entry={entry} hasDeltas={comparison.sharedRange !== null} />}
            accessibilityHint={t("compare.runHint")}
            onPress={() => onPressEntry(entry)}
          />
        );
      })}
    </CardGroup>
  );
}
