import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Sparkline } from "@/components/charts/sparkline";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import type { Run } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { DIRECTION_STYLES } from "./direction-style";
import { joinDetails } from "./join-details";

interface RunRowProps extends Partial<ListRowProps> {
  run: Run & { isBest?: boolean };
  /** Omits the day, for a list that is grouped by day. */
  isDayHidden?: boolean;
  vehicleName?: string;
  /** Names the rollout, for a list in which it differs between runs of one range. */
  isRolloutShown?: boolean;
}

/** The number of caption characters that fit beside the sparkline and the time at 390 pt. */
const MAX_SUBTITLE_LINE_LENGTH = 32;

/** Breaks a long subtitle between its two parts, where wrapping would leave a lone last word. */
function createSubtitle(firstPart: string, secondPart: string, isLandscape: boolean): string {
  const line = joinDetails([firstPart, secondPart]);
  return firstPart && !isLandscape && line.length > MAX_SUBTITLE_LINE_LENGTH
    ? `${firstPart}\n${secondPart}`
    : line;
}

/** Opens Run detail unless `onPress` is given. */
export function RunRow({
  run,
  isDayHidden,
  vehicleName,
  isRolloutShown,
  ...rowProps
}: RunRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isCompact, isLandscape } = useLayout();
  const isComplete = run.status === "complete";
  const rangeLabel = formatter.formatRange(run);
  const runDetails = joinDetails([
    run.name && rangeLabel,
    vehicleName,
    isRolloutShown && t(run.rolloutFt > 0 ? "results.withRollout" : "results.withoutRollout"),
    isComplete &&
      run.direction === "decel" &&
      formatter.formatQuantity(formatter.getDistance(run.distanceM)),
  ]);
  const recordingDetails = joinDetails([
    isDayHidden ? formatter.formatTime(run.startedAt) : formatter.formatDayAndTime(run.startedAt),
    run.abortReason ? t(`abortReasons.${run.abortReason}`) : t(`sources.${run.source}`),
  ]);

  return (
    <ListRow
      title={run.name ?? rangeLabel}
      subtitle={createSubtitle(runDetails, recordingDetails, isLandscape)}
      onPress={() => router.navigate(`/run/${run.id}`)}
      leading={
        !isCompact && (
          <Sparkline
            values={run.sparkline}
            tone={isComplete ? DIRECTION_STYLES[run.direction].tone : "label"}
          />
        )
      }
      badges={
        <>
          {run.isBest && <Badge label={t("run.best")} tone="warning" />}
          {!isComplete && <Badge label={t("run.aborted")} tone="destructive" />}
          {isComplete && run.qualityFlags.length > 0 && (
            <View accessible role="img" aria-label={t("run.flagged")}>
              <Icon icon={TriangleAlert} tone="warning" size={15} />
            </View>
          )}
        </>
      }
      trailing={
        isComplete && (
          <Text variant="title" isTabular>
            {formatter.formatQuantity(formatter.getDuration(run.durationMs))}
          </Text>
        )
      }
      {...rowProps}
    />
  );
}
