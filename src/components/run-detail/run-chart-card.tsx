import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import type { Run } from "@/database/schema";
import { useCursors } from "@/hooks/use-cursors";
import { useLayout } from "@/hooks/use-layout";
import type { TracePoint } from "@/timing/types";
import { CursorPanel } from "./cursor-panel";
import { GCurveToggle } from "./g-curve-toggle";
import { RunChart } from "./run-chart";

/** A run that was aborted at its first sample is shorter, and has nothing to inspect. */
const MIN_CURVE_DURATION_MS = 10;

interface RunChartCardProps {
  run: Run;
  trace: readonly TracePoint[];
}

export function RunChartCard({ run, trace }: RunChartCardProps): ReactNode {
  const { t } = useTranslation();
  const [isGCurveVisible, setIsGCurveVisible] = useState(true);
  const [areCursorsVisible, setAreCursorsVisible] = useState(false);
  // A rollout precedes the start of the clock, so the chart and the cursors leave it out.
  const timedTrace = useMemo(() => trace.filter(({ tMs }) => tMs >= 0), [trace]);
  const cursors = useCursors(timedTrace, run.unit);
  const hasCurve = run.durationMs >= MIN_CURVE_DURATION_MS;
  const { isCompact, isLandscape } = useLayout();
  // A phone in landscape is too short for the readout below the chart.
  const isSideBySide = isLandscape && !isCompact;

  return (
    <Card className="px-2 pb-2 pt-1.5">
      <View className="min-h-11 flex-row flex-wrap items-center px-1.5">
        <Badge label={t("runDetail.speed")} tone={DIRECTION_STYLES[run.direction].tone} />
        {hasCurve && (
          <>
            <GCurveToggle isOn={isGCurveVisible} onChange={setIsGCurveVisible} />
            <View className="grow items-end">
              <Chip
                label={t("cursors.title")}
                icon={MoveHorizontal}
                isSelected={areCursorsVisible}
                onPress={() => setAreCursorsVisible(!areCursorsVisible)}
              />
            </View>
          </>
        )}
      </View>
      <View className={isSideBySide ? "flex-row items-center" : ""}>
        <View className={isSideBySide ? "flex-1" : ""}>
          <RunChart
            run={run}
            trace={timedTrace}
            hasGCurve={hasCurve && isGCurveVisible}
            cursors={areCursorsVisible ? cursors : null}
          />
        </View>
        {areCursorsVisible && (
          <View className={isSideBySide ? "w-[42%]" : ""}>
            <CursorPanel
              cursors={cursors}
              trace={timedTrace}
              range={run}
              isStacked={isCompact || isSideBySide}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
