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
  formatDistanceDelta,
  formatResultTime,
  formatUncertainty,
  getRunTitle,
} from "./comparison-text";
import { SeriesMark } from "./series-mark";

function TimeCell({ entry }: { entry: ComparisonEntry }): ReactNode {
  const formatter = useFormatter();
  const { result, run, uncertaintyMs } = entry;
  return (
    <View className="items-end gap-0.5">
      <Text variant="row" isTabular>
        {formatResultTime(entry, formatter)}
      </Text>
      {result && run.direction === "decel" && (
        <Text weight="semibold" isTabular>
          {formatter.formatQuantity(formatter.getDistance(result.distanceM))}
        </Text>
      )}
      {uncertaintyMs !== null && (
        <Text variant="caption" isTabular>
          {formatUncertainty(uncertaintyMs, formatter)}
        </Text>
      )}
    </View>
  );
}

function DeltaCell({ entry }: { entry: ComparisonEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const description = describeDelta(entry, formatter, t);
  return (
    <View className="min-w-[72px] items-end gap-0.5">
      {description && (
        <Text weight="semibold" tone={description.tone} isTabular>
          {description.text}
        </Text>
      )}
      {entry.delta && entry.run.direction === "decel" && (
        <Text tone="secondary" isTabular>
          {formatDistanceDelta(entry.delta.distanceM, formatter)}
        </Text>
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
  const { isCompact } = useLayout();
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
            trailing={
              <View className={isCompact ? "items-end gap-0.5" : "flex-row gap-1.5"}>
                <TimeCell entry={entry} />
                {comparison.sharedRange && <DeltaCell entry={entry} />}
              </View>
            }
            accessibilityHint={t("compare.runHint")}
            onPress={() => onPressEntry(entry)}
          />
        );
      })}
    </CardGroup>
  );
}
