import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MetricCard, MetricRow } from "@/components/ui/metric";
import type { Run } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { getMfddMps2 } from "@/timing/analysis/mfdd";
import type { RoadSlope } from "@/timing/analysis/slope";
import { getSubrangeMetrics } from "@/timing/analysis/subrange";
import type { TracePoint } from "@/timing/types";
import { STANDARD_GRAVITY_MPS2 } from "@/timing/units";

interface RunMetricsProps {
  run: Run;
  trace: readonly TracePoint[];
  slope: RoadSlope | null;
}

/** The figures that the top card does not show. */
export function RunMetrics({ run, trace, slope }: RunMetricsProps): ReactNode {
  const { t } = useTranslation();
  const { formatSignedNumber, getDistance, getDuration, getGForce } = useFormatter();
  const distanceCard = (
    <MetricCard label={t("runDetail.distance")} quantity={getDistance(run.distanceM)} />
  );
  const peakCard = <MetricCard label={t("runDetail.peak")} quantity={getGForce(run.peakG)} />;

  if (run.status === "aborted") {
    return (
      <MetricRow>
        <MetricCard label={t("runDetail.elapsed")} quantity={getDuration(run.durationMs)} />
        {distanceCard}
        {peakCard}
      </MetricRow>
    );
  }

  const mfddMps2 = getMfddMps2(trace, run);
  return (
    <MetricRow>
      {run.direction === "accel" && distanceCard}
      {mfddMps2 !== null && (
        <MetricCard
          label={t("runDetail.mfdd")}
          quantity={getGForce(mfddMps2 / STANDARD_GRAVITY_MPS2)}
        />
      )}
      {peakCard}
      {slope ? (
        <MetricCard
          label={t("runDetail.slope")}
          quantity={{ value: formatSignedNumber(slope.percent, 1), unit: t("runDetail.percent") }}
          tone={slope.isDownhill ? "warning" : undefined}
        />
      ) : (
        <MetricCard
          label={t("runDetail.average")}
          quantity={getGForce(getSubrangeMetrics(trace, 0, run.durationMs).averageG)}
        />
      )}
    </MetricRow>
  );
}
