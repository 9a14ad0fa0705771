import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CURSOR_INDEXES } from "@/components/charts/cursor-geometry";
import { Metric } from "@/components/ui/metric";
import { useCursorTimeMs, type Cursors } from "@/hooks/use-cursors";
import { useFormatter } from "@/hooks/use-formatter";
import { getSubrangeMetrics } from "@/timing/analysis/subrange";
import type { SpeedRange } from "@/timing/speed-range";
import type { TracePoint } from "@/timing/types";
import { getSpeedLimits } from "./cursor-speeds";
import { CursorStepper } from "./cursor-stepper";

interface CursorReadoutProps {
  cursors: Cursors;
  trace: readonly TracePoint[];
}

function CursorReadout({ cursors, trace }: CursorReadoutProps): ReactNode {
  const { t } = useTranslation();
  const { getDistance, getDuration, getGForce } = useFormatter();
  const { durationMs, distanceM, averageG } = getSubrangeMetrics(
    trace,
    useCursorTimeMs(cursors, 0),
    useCursorTimeMs(cursors, 1),
  );
  return (
    <View testID="cursor-readout" className="flex-row gap-1">
      <Metric label={t("runDetail.time")} quantity={getDuration(durationMs)} />
      <Metric label={t("runDetail.distance")} quantity={getDistance(distanceM)} />
      <Metric label={t("runDetail.average")} quantity={getGForce(averageG)} />
    </View>
  );
}

interface CursorPanelProps extends CursorReadoutProps {
  range: SpeedRange;
  /** Stacks the steppers below the readout, which then stays in view during a drag. */
  isStacked: boolean;
}

/** The speed of each cursor and the measurements between the two. */
export function CursorPanel({ isStacked, range, ...readoutProps }: CursorPanelProps): ReactNode {
  const limits = getSpeedLimits(readoutProps.trace, range);
  return (
    <View className={`gap-3 p-1.5 ${isStacked ? "flex-col-reverse" : ""}`}>
      <View className={isStacked ? "gap-2" : "flex-row gap-2"}>
        {CURSOR_INDEXES.map((cursorIndex) => (
          <View key={cursorIndex} className={isStacked ? "" : "flex-1"}>
            <CursorStepper
              {...readoutProps}
              cursorIndex={cursorIndex}
              range={range}
              limits={limits}
            />
          </View>
        ))}
      </View>
      <CursorReadout {...readoutProps} />
    </View>
  );
}
