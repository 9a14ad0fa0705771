import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Figure, MetricCard, MetricRow } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import type { Run } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { useRunGroups } from "@/hooks/use-run-statistics";

const EARLIER_RUN_COUNT = 3;

/** The results saved by auto re-arm. `runs` is newest first and not empty. */
export function SessionResults({ runs }: { runs: Run[] }): ReactNode {
  const { t } = useTranslation();
  const { getDuration } = useFormatter();
  const { isCompact } = useLayout();
  const [latestRun] = runs;
  const isBest = useRunGroups().some((group) => group.bestRun?.id === latestRun.id);
  const earlierRuns = runs
    .map((run, index) => ({ run, number: runs.length - index }))
    .filter(({ run }) => run !== latestRun && run.status === "complete")
    .slice(0, EARLIER_RUN_COUNT);

  return (
    <>
      <Card isHero className="py-4">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="overline" className="grow">
            {t("live.runNumber", { number: runs.length })}
          </Text>
          {isBest && <Badge label={t("run.best")} tone="warning" />}
          {latestRun.qualityFlags.length > 0 && <Badge label={t("run.flagged")} tone="warning" />}
          {latestRun.abortReason && <Badge label={t("run.aborted")} tone="destructive" />}
        </View>
        {latestRun.abortReason ? (
          <Text variant="metric" className="py-4">
            {t(`abortReasons.${latestRun.abortReason}`)}
          </Text>
        ) : (
          <Figure
            testID="latest-result"
            fontSize={isCompact ? 52 : 80}
            quantity={getDuration(latestRun.durationMs)}
          />
        )}
      </Card>
      <MetricRow>
        {earlierRuns.map(({ run, number }) => (
          <MetricCard
            key={run.id}
            label={t("live.runNumber", { number })}
            quantity={getDuration(run.durationMs)}
          />
        ))}
      </MetricRow>
    </>
  );
}
