import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import type { Haptics, RunCue } from "@/services/device/feedback";

const CUE_PLAYERS: Record<RunCue, () => Promise<void>> = {
  ready: () => impactAsync(ImpactFeedbackStyle.Light),
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  finish: () => notificationAsync(NotificationFeedbackType.Success),
  abort: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Errors are ignored: a phone without a vibrator must still time runs. */
export function createHaptics(): Haptics {
  return {
    playCue: (cue) => void CUE_PLAYERS[cue]().catch(() => undefined),
    playTick: () => void selectionAsync().catch(() => undefined),
  };
}
