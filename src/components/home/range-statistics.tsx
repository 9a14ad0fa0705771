import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MetricCard, MetricRow } from "@/components/ui/metric";
import { useFormatter } from "@/hooks/use-formatter";
import { useLastCompleteRun, useRangeStatistics } from "@/hooks/use-run-statistics";
import type { SpeedRange } from "@/timing/speed-range";

export function RangeStatistics({
  vehicleId,
  range,
}: {
  vehicleId: string;
  range: SpeedRange;
}): ReactNode {
  const { t } = useTranslation();
  const { getDuration, formatNumber } = useFormatter();
  const { bestDurationMs, runCount } = useRangeStatistics(vehicleId, range);
  const { data: lastRun } = useLastCompleteRun(vehicleId, range);
  return (
    <MetricRow>
      <MetricCard
        label={t("run.best")}
        quantity={bestDurationMs === null ? null : getDuration(bestDurationMs)}
      />
      <MetricCard
        label={t("home.last")}
        quantity={lastRun ? getDuration(lastRun.durationMs) : null}
      />
      <MetricCard label={t("home.runs")} quantity={{ value: formatNumber(runCount) }} />
    </MetricRow>
  );
}
