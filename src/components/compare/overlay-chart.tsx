import { nice, ticks } from "d3-array";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Axis } from "@/components/charts/chart-axes";
import type { ChartPoint } from "@/components/charts/chart-paths";
import { getTimeDomain, getValueDomain } from "@/components/charts/chart-domains";
import { LineChart } from "@/components/charts/line-chart";
import { joinDetails } from "@/components/runs/join-details";
import { useFormatter } from "@/hooks/use-formatter";
import type { ComparisonEntry, RunComparison } from "./build-comparison";
import { getDeltaPoints, getGPoints, getSpeedPoints } from "./comparison-curves";
import { formatResultTime, getRunTitle } from "./comparison-text";

export type ChartView = "speed" | "delta" | "g";

const TICK_COUNT = 5;
/** These keep a domain from collapsing when the data is flat or empty. */
const MIN_DELTA_S = 0.02;
const MIN_G = 0.1;

interface OverlayChartProps {
  comparison: RunComparison;
  /** "delta" requires a shared range. */
  view: ChartView;
  height: number;
}

export function OverlayChart({ comparison, view, height }: OverlayChartProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { entries } = comparison;
  const [baseline] = entries;
  const { fromSpeed, toSpeed, unit } = baseline.range;

  function getPoints(entry: ComparisonEntry): ChartPoint[] {
    if (view === "speed") return getSpeedPoints(entry, unit);
    return view === "g" ? getGPoints(entry) : getDeltaPoints(entry, baseline);
  }
  const series = entries.map((entry) => ({
    id: entry.run.id,
    points: getPoints(entry),
    ...entry.style,
  }));
  const points = series.flatMap((item) => item.points);

  const timeAxis: Axis = { domain: getTimeDomain(points), unit: t("units.seconds") };
  // Speeds run in the order of driving, so the axis descends for braking.
  const speedAxis: Axis = {
    domain: [fromSpeed, toSpeed],
    unit: t(`units.${unit}`),
    ticks: ticks(fromSpeed, toSpeed, TICK_COUNT - 1).map((value) => ({
      value,
      label: formatter.formatInput(value),
    })),
  };
  const yAxes: Record<ChartView, Axis> = {
    speed: { domain: getValueDomain(points, [fromSpeed, toSpeed]), unit: t(`units.${unit}`) },
    delta: {
      domain: nice(...getValueDomain(points, [-MIN_DELTA_S, MIN_DELTA_S]), TICK_COUNT),
      unit: t("units.seconds"),
    },
    g: { domain: nice(...getValueDomain(points, [0, MIN_G]), TICK_COUNT), unit: t("units.g") },
  };
  const runs = joinDetails(
    entries.map(
      (entry) => `${getRunTitle(entry.run, formatter)} ${formatResultTime(entry, formatter)}`,
    ),
  );

  return (
    <LineChart
      summary={t(`compare.chart.summaries.${view}`, { runs })}
      height={height}
      series={series}
      xAxis={view === "delta" ? speedAxis : timeAxis}
      yAxis={yAxes[view]}
    />
  );
}
