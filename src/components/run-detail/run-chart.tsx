import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChartCursors, CURSOR_HEADROOM } from "@/components/charts/chart-cursors";
import { getValueDomain } from "@/components/charts/chart-domains";
import type { Series } from "@/components/charts/chart-series";
import { LineChart } from "@/components/charts/line-chart";
import { convertToSpeedPoints } from "@/components/charts/trace-points";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import type { Run } from "@/database/schema";
import type { Cursors } from "@/hooks/use-cursors";
import { useFormatter } from "@/hooks/use-formatter";
import { getGCurve } from "@/timing/g-curve";
import { getDirectionSign } from "@/timing/speed-range";
import type { TracePoint } from "@/timing/types";

const CHART_HEIGHT = 200;
/** Gives a trace of one point a time axis. */
const MIN_TIME_AXIS_S = 1;
/** Keeps the last point, and a cursor on it, clear of the right axis and the screen's edge. */
const TIME_AXIS_FACTOR = 1.04;
/** Keeps the g curve below the top of the speed curve. */
const G_AXIS_FACTOR = 1.3;
const MIN_G_AXIS = 0.2;

interface RunChartProps {
  run: Run;
  trace: readonly TracePoint[];
  hasGCurve: boolean;
  cursors: Cursors | null;
}

export function RunChart({ run, trace, hasGCurve, cursors }: RunChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getDuration, getGForce, getSpeed } = useFormatter();
  const isAborted = run.status === "aborted";
  // Braking is plotted upward, like the positive peak and average beside the chart.
  const sign = getDirectionSign(run);
  const speedPoints = useMemo(() => convertToSpeedPoints(trace, run.unit), [trace, run.unit]);
  const gPoints = useMemo(
    () => getGCurve(trace).map(({ tMs, g }) => ({ x: tMs / 1000, y: sign * g })),
    [trace, sign],
  );

  const speedSeries: Series = {
    id: "speed",
    points: speedPoints,
    tone: DIRECTION_STYLES[run.direction].tone,
    hasFill: true,
    markers: isAborted ? "last" : undefined,
  };
  const gSeries: Series = { id: "g", points: gPoints, tone: "warning", isSecondary: true };
  const gDomain = getValueDomain(gPoints, [0, Math.max(MIN_G_AXIS, run.peakG * G_AXIS_FACTOR)]);
  const endS = Math.max(MIN_TIME_AXIS_S, (run.durationMs / 1000) * TIME_AXIS_FACTOR);

  return (
    <LineChart
      summary={t("runDetail.chartSummary", {
        from: formatQuantity(getSpeed(trace[0].speedMps, run.unit)),
        to: formatQuantity(getSpeed(trace[trace.length - 1].speedMps, run.unit)),
        time: formatQuantity(getDuration(run.durationMs)),
        peak: formatQuantity(getGForce(run.peakG)),
      })}
      height={CHART_HEIGHT}
      series={hasGCurve ? [gSeries, speedSeries] : [speedSeries]}
      xAxis={{ domain: [0, endS], unit: t("units.seconds") }}
      yAxis={{
        domain: getValueDomain(speedPoints, [run.fromSpeed, run.toSpeed]),
        unit: t(`units.${run.unit}`),
      }}
      secondaryAxis={
        hasGCurve ? { domain: gDomain, unit: t("units.g"), tone: "warning" } : undefined
      }
      referenceValue={isAborted ? run.toSpeed : undefined}
      headroom={cursors ? CURSOR_HEADROOM : 0}
      renderOverlay={(scales) =>
        cursors && (
          <ChartCursors
            {...scales}
            points={speedPoints}
            positions={cursors.positions}
            onDrag={cursors.recordDrag}
          />
        )
      }
    />
  );
}
