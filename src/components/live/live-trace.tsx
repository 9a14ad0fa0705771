import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LineChart } from "@/components/charts/line-chart";
import { convertToSpeedPoints } from "@/components/charts/trace-points";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { Card } from "@/components/ui/card";
import { MetricCard, MetricRow } from "@/components/ui/metric";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveTrace } from "@/hooks/use-live-run";
import { getSplits, listSplitSpeeds } from "@/timing/analysis/splits";
import { getDirection, type SpeedRange } from "@/timing/speed-range";

const MIN_TIME_AXIS_S = 6;
const TIME_AXIS_STEP_S = 2;
const VISIBLE_SPLIT_COUNT = 3;

export function LiveTrace({
  range,
  chartHeight,
}: {
  range: SpeedRange;
  chartHeight: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInput, formatRange, getDuration } = useFormatter();
  const trace = useLiveTrace();
  const points = convertToSpeedPoints(trace, range.unit).filter((point) => point.x >= 0);
  const lastPoint = points.at(-1) ?? { x: 0, y: range.fromSpeed };
  const endS = Math.max(
    MIN_TIME_AXIS_S,
    Math.ceil(lastPoint.x / TIME_AXIS_STEP_S) * TIME_AXIS_STEP_S,
  );
  const speeds = [range.fromSpeed, range.toSpeed, lastPoint.y];

  // The window of splits moves so that it always shows the next one.
  const splits = getSplits(trace, range);
  const splitSpeeds = listSplitSpeeds(range);
  const endIndex = Math.min(splitSpeeds.length, Math.max(VISIBLE_SPLIT_COUNT, splits.length + 1));

  return (
    <>
      <Card className="px-2 py-1">
        <LineChart
          summary={t("live.traceSummary", { range: formatRange(range) })}
          height={chartHeight}
          series={[
            {
              id: "speed",
              points,
              tone: DIRECTION_STYLES[getDirection(range)].tone,
              hasFill: true,
              markers: "last",
            },
          ]}
          xAxis={{ domain: [0, endS], unit: t("units.seconds") }}
          yAxis={{
            domain: [Math.min(...speeds), Math.max(...speeds)],
            unit: t(`units.${range.unit}`),
          }}
          referenceValue={range.toSpeed}
        />
      </Card>
      <MetricRow>
        {splitSpeeds.slice(Math.max(0, endIndex - VISIBLE_SPLIT_COUNT), endIndex).map((speed) => {
          const split = splits.find((candidate) => candidate.speed === speed);
          return (
            <MetricCard
              key={speed}
              label={`${formatInput(range.fromSpeed)}–${formatInput(speed)}`}
              quantity={split ? getDuration(split.tMs) : null}
            />
          );
        })}
      </MetricRow>
    </>
  );
}
