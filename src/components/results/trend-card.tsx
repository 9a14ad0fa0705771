import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Axis } from "@/components/charts/chart-axes";
import { LineChart } from "@/components/charts/line-chart";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { useRecentTimes } from "@/hooks/use-results";
import { useRunGroups } from "@/hooks/use-run-statistics";
import { getDirection, type SpeedRange } from "@/timing/speed-range";
import { hasMixedRollouts } from "./filter-groups";

const CHART_HEIGHT = 150;
/** Gives equal times a domain of nonzero size. */
const MIN_MARGIN_S = 0.05;

/** Spaces the runs equally, because a time scale would stack the runs of one session. */
function createDateAxis(dayLabels: string[]): Axis {
  const lastIndex = dayLabels.length - 1;
  const tickIndexes = lastIndex > 1 ? [0, Math.floor(lastIndex / 2), lastIndex] : [0, lastIndex];
  return {
    domain: [0, lastIndex],
    unit: "",
    ticks: tickIndexes.map((index) => ({ value: index, label: dayLabels[index] })),
  };
}

function createDurationAxis(durationsS: number[], unit: string): Axis {
  const [minS, maxS] = [Math.min(...durationsS), Math.max(...durationsS)];
  const marginS = Math.max(MIN_MARGIN_S, (maxS - minS) * 0.15);
  return { domain: [Math.max(0, minS - marginS), maxS + marginS], unit };
}

interface TrendCardProps {
  vehicleId: string;
  range: SpeedRange;
}

/** Renders nothing until there are two comparable times. */
export function TrendCard({ vehicleId, range }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatFullDate, formatQuantity, getDuration } = useFormatter();
  const groups = useRunGroups();
  const { data: times = [] } = useRecentTimes(vehicleId, range);
  if (times.length < 2) return null;

  const [first, last] = [times[0], times[times.length - 1]];
  const durationsS = times.map(({ durationMs }) => durationMs / 1000);
  return (
    <Card className="mt-2 px-3 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-1">
        <Text variant="overline" role="heading">
          {t("results.trend.title")}
        </Text>
        {hasMixedRollouts(groups, vehicleId, range) && (
          <Badge label={t(last.rolloutFt > 0 ? "results.withRollout" : "results.withoutRollout")} />
        )}
      </View>
      <LineChart
        summary={t("results.trend.summary", {
          firstTime: formatQuantity(getDuration(first.durationMs)),
          firstDate: formatFullDate(first.startedAt),
          lastTime: formatQuantity(getDuration(last.durationMs)),
          lastDate: formatFullDate(last.startedAt),
        })}
        height={CHART_HEIGHT}
        xAxis={createDateAxis(times.map(({ startedAt }) => formatDay(startedAt)))}
        yAxis={createDurationAxis(durationsS, t("units.seconds"))}
        series={[
          {
            id: "times",
            points: durationsS.map((y, x) => ({ x, y })),
            tone: DIRECTION_STYLES[getDirection(range)].tone,
            hasFill: true,
            markers: "all",
          },
        ]}
      />
    </Card>
  );
}
