import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { joinDetails } from "@/components/runs/join-details";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { MISSING_VALUE } from "@/i18n/formatter";
import { useLayout } from "@/hooks/use-layout";
import { getDirection, type SpeedRange } from "@/timing/speed-range";
import type { ComparisonEntry } from "./build-comparison";
import { listSplitRows, type SplitCell, type SplitRow } from "./comparison-splits";
import { formatSplitRange, getRunTitle } from "./comparison-text";
import { SeriesMark } from "./series-mark";

/** Minimum column widths at a font scale of 1. A wider table scrolls sideways. */
const LABEL_WIDTH = 78;
const CELL_WIDTH = 45;
const BRAKING_CELL_WIDTH = 54;

function SplitValue({ cell, hasDistance }: { cell: SplitCell; hasDistance: boolean }): ReactNode {
  const formatter = useFormatter();
  const { segment, isFastest } = cell;
  if (!segment) return <Text tone="label">{MISSING_VALUE}</Text>;
  return (
    <>
      <Text
        weight={isFastest ? "bold" : "regular"}
        tone={isFastest ? "accent" : "content"}
        isTabular
      >
        {formatter.getDuration(segment.durationMs).value}
      </Text>
      {hasDistance && (
        <Text variant="caption" isTabular>
          {formatter.formatQuantity(formatter.getDistance(segment.distanceM))}
        </Text>
      )}
    </>
  );
}

interface SplitTableProps {
  entries: ComparisonEntry[];
  sharedRange: SpeedRange;
}

export function SplitTable({ entries, sharedRange }: SplitTableProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useLayout();
  const isBraking = getDirection(sharedRange) === "decel";
  const labelStyle = { width: LABEL_WIDTH * fontScale };
  const cellStyle = { width: (isBraking ? BRAKING_CELL_WIDTH : CELL_WIDTH) * fontScale };

  function describeCell({ entry, segment, isFastest }: SplitCell): string {
    return joinDetails([
      getRunTitle(entry.run, formatter),
      segment
        ? formatter.formatQuantity(formatter.getDuration(segment.durationMs))
        : t("compare.splits.notReached"),
      segment && isBraking && formatter.formatQuantity(formatter.getDistance(segment.distanceM)),
      isFastest && t("compare.splits.fastest"),
    ]);
  }
  const describeRow = ({ range, cells }: SplitRow): string =>
    joinDetails([formatter.formatRange(range), ...cells.map(describeCell)]);

  return (
    <Card className="overflow-hidden p-0">
      <ScrollView horizontal bounces={false} contentContainerClassName="grow px-3.5">
        <View className="grow">
          <View className="flex-row items-center py-3">
            <Text variant="caption" role="heading" style={labelStyle}>
              {t("compare.splits.heading", { unit: t(`units.${sharedRange.unit}`) })}
            </Text>
            {entries.map(({ run, style }) => (
              <View key={run.id} className="grow items-end" style={cellStyle}>
                <SeriesMark {...style} />
              </View>
            ))}
          </View>
          {listSplitRows(entries, sharedRange).map((row) => (
            <View
              key={row.range.toSpeed}
              accessible
              aria-label={describeRow(row)}
              className="flex-row border-t border-line py-2.5"
            >
              <Text tone="secondary" isTabular style={labelStyle}>
                {formatSplitRange(row.range, formatter)}
              </Text>
              {row.cells.map((cell) => (
                <View key={cell.entry.run.id} className="grow items-end" style={cellStyle}>
                  <SplitValue cell={cell} hasDistance={isBraking} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}
