import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import type { RunComparison } from "./build-comparison";
import { formatSharedRange } from "./comparison-text";
import { OverlayChart, type ChartView } from "./overlay-chart";

const CHART_HEIGHT = 214;
const COMPACT_CHART_HEIGHT = 170;

export function ChartPanel({ comparison }: { comparison: RunComparison }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isCompact, isLandscape } = useLayout();
  const [selectedView, setSelectedView] = useState<ChartView>("speed");
  const hasDeltas = comparison.sharedRange !== null && comparison.entries.length > 1;
  const views: ChartView[] = hasDeltas ? ["speed", "delta", "g"] : ["speed", "g"];
  const view = views.includes(selectedView) ? selectedView : "speed";

  return (
    <>
      <SegmentedControl<ChartView>
        label={t("compare.chart.label")}
        options={views.map((value) => ({ value, label: t(`compare.chart.views.${value}`) }))}
        value={view}
        onChange={setSelectedView}
      />
      <Card className="gap-1 px-2.5 pb-2.5">
        <View className="min-h-4 flex-row flex-wrap items-center justify-between gap-x-3 px-1.5">
          <Text variant="overline" role="heading">
            {formatSharedRange(comparison, formatter, t)}
          </Text>
          {view === "delta" && <Text variant="caption">{t("compare.chart.deltaHint")}</Text>}
        </View>
        <OverlayChart
          comparison={comparison}
          view={view}
          height={isCompact || isLandscape ? COMPACT_CHART_HEIGHT : CHART_HEIGHT}
        />
      </Card>
    </>
  );
}
