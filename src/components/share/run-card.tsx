import { max, min } from "d3-array";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineChart } from "@/components/charts/line-chart";
import { convertToSpeedPoints } from "@/components/charts/trace-points";
import { getTimeDomain, getValueDomain } from "@/components/charts/chart-domains";
import { downsampleSplits } from "@/components/compare/comparison-splits";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { joinDetails } from "@/components/runs/join-details";
import type { RunWithTrace } from "@/database/queries/run-traces";
import { useFormatter } from "@/hooks/use-formatter";
import type { Quantity } from "@/i18n/formatter";
import type { ColorToken } from "@/theme/tokens";
import { getSplits } from "@/timing/analysis/splits";
import { CardFrame } from "./card-frame";
import { CardText } from "./card-text";

const CHART_HEIGHT = 160;
const MAX_SPLIT_COUNT = 6;

interface RunProps {
  run: RunWithTrace;
}

function getSpeedReachedMps({ direction, trace }: RunWithTrace): number {
  const speedsMps = trace.map(({ speedMps }) => speedMps);
  return (direction === "accel" ? max(speedsMps) : min(speedsMps)) ?? 0;
}

/** An aborted run has no time, so its figure is the speed that it reached. */
function Headline({ run }: RunProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { value, unit } = run.abortReason
    ? formatter.getSpeed(getSpeedReachedMps(run), run.unit)
    : formatter.getDuration(run.durationMs);
  return (
    <View>
      <CardText variant="title" tone={DIRECTION_STYLES[run.direction].tone}>
        {formatter.formatRange(run)}
      </CardText>
      <View className="flex-row items-baseline gap-2">
        <CardText variant="figure" isTabular>
          {value}
        </CardText>
        <CardText variant="metric" weight="semibold" tone="secondary">
          {unit}
        </CardText>
        <CardText tone="secondary" isTabular className="shrink">
          {run.abortReason
            ? t("shareCard.speedReached")
            : run.uncertaintyMs !== null && formatter.formatUncertainty(run.uncertaintyMs)}
        </CardText>
      </View>
      <CardText variant="row" className="mt-1">
        {joinDetails([run.vehicleName, run.name])}
      </CardText>
      {run.abortReason && (
        <CardText weight="semibold" tone="destructive">
          {t("live.abortedTitle", { reason: t(`abortReasons.${run.abortReason}`) })}
        </CardText>
      )}
    </View>
  );
}

function SpeedChart({ run }: RunProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // A rollout precedes the start of the clock.
  const points = convertToSpeedPoints(run.trace, run.unit).filter(({ x }) => x >= 0);
  const { tone } = DIRECTION_STYLES[run.direction];
  return (
    <LineChart
      summary={t("shareCard.chartSummary", { range: formatter.formatRange(run) })}
      height={CHART_HEIGHT}
      series={[{ id: run.id, points, tone, hasFill: true, markers: "last" }]}
      xAxis={{ domain: getTimeDomain(points), unit: t("units.seconds") }}
      yAxis={{
        domain: getValueDomain(points, [run.fromSpeed, run.toSpeed]),
        unit: t(`units.${run.unit}`),
      }}
    />
  );
}

function SplitStrip({ run }: RunProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const splits = downsampleSplits(getSplits(run.trace, run), MAX_SPLIT_COUNT);
  if (splits.length === 0) return null;
  return (
    <View className="gap-2">
      <CardText variant="overline">
        {t("shareCard.splits", { unit: t(`units.${run.unit}`) })}
      </CardText>
      <View className="flex-row gap-1">
        {splits.map(({ speed, tMs }) => (
          <View key={speed} className="flex-1 items-center rounded-badge bg-control py-2">
            <CardText variant="caption" isTabular>
              {formatter.formatInput(speed)}
            </CardText>
            <CardText weight="semibold" isTabular>
              {formatter.getDuration(tMs).value}
            </CardText>
          </View>
        ))}
      </View>
    </View>
  );
}

interface CardMetricProps {
  label: string;
  quantity: Quantity;
  tone?: ColorToken;
}

function CardMetric({ label, quantity, tone }: CardMetricProps): ReactNode {
  const formatter = useFormatter();
  return (
    <View className="shrink">
      <CardText variant="title" tone={tone} isTabular>
        {formatter.formatQuantity(quantity)}
      </CardText>
      <CardText variant="overline">{label}</CardText>
    </View>
  );
}

export function RunCard({ run }: RunProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { tone } = DIRECTION_STYLES[run.direction];
  const caveats = joinDetails([
    run.rolloutFt > 0 && t("shareCard.rollout"),
    run.qualityFlags.length > 0 && t("run.flagged"),
  ]);
  return (
    <CardFrame tone={tone} caption={formatter.formatFullDate(run.startedAt)}>
      <Headline run={run} />
      <SpeedChart run={run} />
      <SplitStrip run={run} />
      <View className="flex-row justify-between gap-3 border-t border-line pt-4">
        <CardMetric
          label={t("shareCard.distance")}
          quantity={formatter.getDistance(run.distanceM)}
          tone={run.direction === "decel" ? tone : undefined}
        />
        <CardMetric
          label={t("shareCard.peakG")}
          quantity={formatter.getGForce(run.peakG)}
          tone="warning"
        />
        <CardMetric
          label={t(`sources.${run.source}`)}
          quantity={formatter.getRate(run.sampleRateHz)}
        />
      </View>
      {caveats ? <CardText variant="caption">{caveats}</CardText> : null}
    </CardFrame>
  );
}
