import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { navigateBack } from "@/components/navigation/header";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Figure } from "@/components/ui/metric";
import { Screen } from "@/components/ui/screen";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { useRunState } from "@/hooks/use-live-run";
import type { RunSession } from "@/store/run-store";
import { SCREEN_PADDING } from "@/theme/tokens";
import { clamp } from "@/timing/numerics/scalar";
import { LiveHeader } from "./live-header";
import { LiveTrace } from "./live-trace";
import { ElapsedTime, Guidance } from "./run-status";
import { SessionResults } from "./session-results";
import { GAUGE_ASPECT_RATIO, SpeedGauge } from "./speed-gauge";

type ActiveSession = Extract<RunSession, { phase: "armed" | "running" | "saving" }>;

const STATUS_HEIGHT = 80;
/** The split cards, the chart card's padding and the gaps around them. */
const SPLITS_HEIGHT = 112;
const CANCEL_HEIGHT = 62;
const INITIAL_BODY_SIZE = { width: 360, height: 600 };

/** Divides the body between the gauge and the chart, so that nothing needs scrolling. */
function getSizes(
  { width, height }: typeof INITIAL_BODY_SIZE,
  isLandscape: boolean,
): { gaugeWidth: number; chartHeight: number } {
  if (isLandscape) {
    return {
      gaugeWidth: clamp(
        Math.min(width * 0.45, (height - STATUS_HEIGHT - 8) / GAUGE_ASPECT_RATIO),
        140,
        420,
      ),
      chartHeight: clamp(height - SPLITS_HEIGHT - CANCEL_HEIGHT, 90, 320),
    };
  }
  const sharedHeight = height - STATUS_HEIGHT - SPLITS_HEIGHT;
  const gaugeWidth = clamp(
    Math.min(width - 2 * SCREEN_PADDING, (sharedHeight * 0.6) / GAUGE_ASPECT_RATIO),
    160,
    420,
  );
  return {
    gaugeWidth,
    chartHeight: clamp(sharedHeight - gaugeWidth * GAUGE_ASPECT_RATIO, 100, 280),
  };
}

function Status({ session }: { session: ActiveSession }): ReactNode {
  const { getDuration } = useFormatter();
  switch (session.phase) {
    case "armed":
      return <Guidance range={session.setup.config.range} readiness={session.readiness} />;
    case "running":
      return <ElapsedTime />;
    case "saving":
      return <Figure quantity={getDuration(session.record.run.durationMs)} />;
  }
}

export function ActiveRun({ session }: { session: ActiveSession }): ReactNode {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const savedRuns = useRunState((state) => state.savedRuns);
  const [bodySize, setBodySize] = useState(INITIAL_BODY_SIZE);
  const { gaugeWidth, chartHeight } = getSizes(bodySize, isLandscape);
  const { setup, phase } = session;
  const isShowingResults = setup.isAutoRearmEnabled && phase === "armed" && savedRuns.length > 0;

  const cancelButton = (
    <Button
      label={t(isShowingResults ? "common.done" : "common.cancel")}
      icon={isShowingResults ? undefined : X}
      variant="secondary"
      isBusy={phase === "saving"}
      onPress={navigateBack}
      className={isLandscape ? undefined : "flex-1"}
    />
  );
  return (
    <Screen
      isFullWidth={isLandscape}
      header={
        <LiveHeader
          setup={setup}
          status={
            <Badge
              label={t(`live.phases.${phase}`)}
              tone={phase === "armed" ? "warning" : "accent"}
              hasDot
            />
          }
        />
      }
      footer={!isLandscape && cancelButton}
    >
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setBodySize(nativeEvent.layout)}
        contentContainerClassName={`grow justify-center px-4 pb-2.5 ${isLandscape ? "flex-row gap-4" : "gap-2"}`}
      >
        <View className={`items-center justify-center ${isLandscape ? "flex-1" : ""}`}>
          <SpeedGauge config={setup.config} width={gaugeWidth} />
          <View className="justify-center" style={{ minHeight: STATUS_HEIGHT }}>
            <Status session={session} />
          </View>
        </View>
        <View className={`justify-center gap-2.5 ${isLandscape ? "flex-1" : ""}`}>
          {isShowingResults ? (
            <SessionResults runs={savedRuns} />
          ) : (
            <LiveTrace range={setup.config.range} chartHeight={chartHeight} />
          )}
          {isLandscape && cancelButton}
        </View>
      </ScrollView>
    </Screen>
  );
}
