import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardGroup } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { getSplits, type Split } from "@/timing/analysis/splits";
import type { SpeedRange } from "@/timing/speed-range";
import type { TracePoint } from "@/timing/types";

/** A cell shrinks its text instead of wrapping, which keeps the columns aligned. */
const CELL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, isTabular: true };
const VALUE_CELL_CLASSES = "flex-1 text-right";

function HeaderRow({ range }: { range: SpeedRange }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row gap-1 px-3.5 py-2.5">
      <Text {...CELL_PROPS} variant="caption" className="flex-1">
        {t(`units.${range.unit}`)}
      </Text>
      {(["time", "interval", "distance"] as const).map((column) => (
        <Text key={column} {...CELL_PROPS} variant="caption" className={VALUE_CELL_CLASSES}>
          {t(`runDetail.${column}`)}
        </Text>
      ))}
    </View>
  );
}

function SplitRow({ range, split }: { range: SpeedRange; split: Split }): ReactNode {
  const { t } = useTranslation();
  const { formatInput, formatQuantity, formatRange, getDistance, getDuration } = useFormatter();
  const cellProps = { ...CELL_PROPS, variant: useLayout().isCompact ? "caption" : "body" } as const;
  const time = formatQuantity(getDuration(split.tMs));
  const interval = formatQuantity(getDuration(split.intervalMs));
  const distance = formatQuantity(getDistance(split.distanceM));
  const splitRange = formatRange({ ...range, toSpeed: split.speed });
  return (
    <View
      accessible
      aria-label={t("runDetail.splitSummary", { range: splitRange, time, interval, distance })}
      className="flex-row items-center gap-1 px-3.5 py-2.5"
    >
      <Text {...cellProps} tone="content" className="flex-1">
        {`${formatInput(range.fromSpeed)}–${formatInput(split.speed)}`}
      </Text>
      <Text {...cellProps} tone="content" weight="bold" className={VALUE_CELL_CLASSES}>
        {time}
      </Text>
      <Text {...cellProps} tone="secondary" className={VALUE_CELL_CLASSES}>
        {interval}
      </Text>
      <Text {...cellProps} tone="secondary" className={VALUE_CELL_CLASSES}>
        {distance}
      </Text>
    </View>
  );
}

interface SplitTableProps {
  range: SpeedRange;
  trace: readonly TracePoint[];
}

export function SplitTable({ range, trace }: SplitTableProps): ReactNode {
  const { t } = useTranslation();
  const splits = getSplits(trace, range);
  if (splits.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("runDetail.splits")} />
      <CardGroup>
        <HeaderRow range={range} />
        {splits.map((split) => (
          <SplitRow key={split.speed} range={range} split={split} />
        ))}
      </CardGroup>
    </>
  );
}
