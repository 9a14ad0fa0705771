import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "@/components/runs/join-details";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import type { Run } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { useBestRun } from "@/hooks/use-run-detail";
import { useVehicle } from "@/hooks/use-vehicles";
import { roundDurationMs } from "@/i18n/formatter";
import { UncertaintyButton } from "./uncertainty-button";

const PAIRED_FIGURE_SIZES = { regular: 48, compact: 38 };

function StatusBadge({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getDurationDelta } = useFormatter();
  const bestRun = useBestRun(run);
  if (run.status === "aborted") return <Badge label={t("run.aborted")} tone="destructive" />;
  if (!bestRun) return null;
  if (bestRun.id === run.id) return <Badge label={t("run.best")} tone="warning" icon={Trophy} />;
  const deltaMs = roundDurationMs(run.durationMs) - roundDurationMs(bestRun.durationMs);
  const delta = formatQuantity(getDurationDelta(deltaMs));
  return <Badge label={t("runDetail.deltaToBest", { delta })} />;
}

function AccelerationResult({ run }: { run: Run }): ReactNode {
  const { getDuration } = useFormatter();
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Figure testID="run-time" quantity={getDuration(run.durationMs)} />
      <UncertaintyButton run={run} />
    </View>
  );
}

function BrakingResult({ run }: { run: Run }): ReactNode {
  const { getDistance, getDuration } = useFormatter();
  const fontSize = PAIRED_FIGURE_SIZES[useLayout().isCompact ? "compact" : "regular"];
  return (
    <View className="mt-1 flex-row flex-wrap items-start gap-x-6">
      <View className="items-start">
        <Figure testID="run-time" fontSize={fontSize} quantity={getDuration(run.durationMs)} />
        <View className="-mb-2 -mt-2.5">
          <UncertaintyButton run={run} />
        </View>
      </View>
      <Figure testID="run-distance" fontSize={fontSize} quantity={getDistance(run.distanceM)} />
    </View>
  );
}

function Outcome({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  if (run.abortReason) {
    return (
      <View className="gap-1 py-2">
        <Text variant="metric">{t(`abortReasons.${run.abortReason}`)}</Text>
        <Text tone="secondary">{t(`abortExplanations.${run.abortReason}`)}</Text>
      </View>
    );
  }
  return run.direction === "accel" ? <AccelerationResult run={run} /> : <BrakingResult run={run} />;
}

export function RunHero({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatQuantity, formatRange, getAccuracy } = useFormatter();
  const vehicle = useVehicle(run.vehicleId);
  const source = t(`sources.${run.source}`);
  return (
    <Card isHero className="gap-1 py-4">
      <View className="min-h-[22px] flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline">
          {joinDetails([formatRange(run), t(`directions.${run.direction}`)])}
        </Text>
        <StatusBadge run={run} />
      </View>
      <Outcome run={run} />
      <Text variant="caption">
        {joinDetails([
          vehicle?.name,
          formatDayAndTime(run.startedAt),
          run.accuracyCm === null
            ? source
            : t("runDetail.sourceWithAccuracy", {
                source,
                accuracy: formatQuantity(getAccuracy(run.accuracyCm)),
              }),
          run.rolloutFt > 0 && t("runDetail.withRollout"),
        ])}
      </Text>
    </Card>
  );
}
