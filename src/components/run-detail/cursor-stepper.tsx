import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View, type AccessibilityActionEvent } from "react-native";
import { CURSOR_LABELS, type CursorIndex } from "@/components/charts/cursor-geometry";
import { joinDetails } from "@/components/runs/join-details";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCursorTimeMs, type Cursors } from "@/hooks/use-cursors";
import { useFormatter } from "@/hooks/use-formatter";
import { getTimeAtSpeedMs } from "@/timing/analysis/time-at-speed";
import type { SpeedRange } from "@/timing/speed-range";
import type { TracePoint } from "@/timing/types";
import { convertToMps } from "@/timing/units";
import { CursorSpeedDialog } from "./cursor-speed-dialog";
import { getCursorSpeed, getSteppedSpeed, type SpeedLimits, type StepSign } from "./cursor-speeds";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface CursorStepperProps {
  cursors: Cursors;
  cursorIndex: CursorIndex;
  trace: readonly TracePoint[];
  range: SpeedRange;
  limits: SpeedLimits;
}

/** Shows a cursor's speed, and moves the cursor to a stepped or typed one. */
export function CursorStepper(props: CursorStepperProps): ReactNode {
  const { cursors, cursorIndex, trace, range, limits } = props;
  const { t } = useTranslation();
  const { formatInput, formatQuantity } = useFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const cursorTimeMs = useCursorTimeMs(cursors, cursorIndex);
  const speed = getCursorSpeed(trace, range, cursorTimeMs);
  const name = CURSOR_LABELS[cursorIndex];
  const value = formatInput(speed);
  const unit = t(`units.${range.unit}`);

  const getCrossingMs = (targetSpeed: number): number | null =>
    getTimeAtSpeedMs(trace, range, convertToMps(targetSpeed, range.unit));

  /** Returns null when a step would not move the cursor. */
  function getSteppedTimeMs(sign: StepSign): number | null {
    const steppedSpeed = getSteppedSpeed(speed, sign, limits);
    const tMs = steppedSpeed === null ? null : getCrossingMs(steppedSpeed);
    return tMs === cursorTimeMs ? null : tMs;
  }
  const [lowerSpeedTimeMs, higherSpeedTimeMs] = [getSteppedTimeMs(-1), getSteppedTimeMs(1)];

  function moveCursor(tMs: number | null): void {
    if (tMs !== null) cursors.moveToTime(cursorIndex, tMs);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "increment") moveCursor(higherSpeedTimeMs);
    if (nativeEvent.actionName === "decrement") moveCursor(lowerSpeedTimeMs);
  }

  return (
    <View className="flex-row items-center rounded-input border border-line bg-control">
      <IconButton
        isPlain
        icon={Minus}
        tone="secondary"
        label={t("cursors.decrease", { name })}
        isDisabled={lowerSpeedTimeMs === null}
        onPress={() => moveCursor(lowerSpeedTimeMs)}
      />
      <Pressable
        accessibilityRole="adjustable"
        aria-label={t("cursors.name", { name })}
        aria-valuetext={formatQuantity({ value, unit })}
        accessibilityHint={t("cursors.typeHint")}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => setIsDialogOpen(true)}
        className="min-h-11 flex-1 items-center justify-center py-1 active:opacity-70"
      >
        <Text variant="row" weight="bold" isTabular numberOfLines={1}>
          {value}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {joinDetails([name, unit])}
        </Text>
      </Pressable>
      <IconButton
        isPlain
        icon={Plus}
        tone="secondary"
        label={t("cursors.increase", { name })}
        isDisabled={higherSpeedTimeMs === null}
        onPress={() => moveCursor(higherSpeedTimeMs)}
      />
      {isDialogOpen && (
        <CursorSpeedDialog
          title={t("cursors.name", { name })}
          initialText={value}
          unit={unit}
          limits={limits}
          onSubmit={(typedSpeed) => moveCursor(getCrossingMs(typedSpeed))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
