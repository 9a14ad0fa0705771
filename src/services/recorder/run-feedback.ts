import type { RunSession, RunStore } from "@/store/run-store";
import type { DeviceServices } from "../device-services";
import type { RunCue } from "../device/feedback";
import type { Unsubscribe } from "../device/system";

const AWAKE_PHASES: RunSession["phase"][] = ["armed", "running", "saving"];

function getCue(session: RunSession, previousSession: RunSession): RunCue | null {
  switch (session.phase) {
    case "armed":
      return session.readiness === "ready" ? "ready" : null;
    case "running":
      return "start";
    case "saving":
      if (previousSession.phase === "saveFailed") return null;
      return session.record.run.status === "complete" ? "finish" : "abort";
    case "disconnected":
      return "abort";
    default:
      return null;
  }
}

/** Plays a cue for each change of the session, and keeps the screen on while it is active. */
export function startRunFeedback(
  { haptics, tonePlayer, keepAwake }: Pick<DeviceServices, "haptics" | "tonePlayer" | "keepAwake">,
  store: RunStore,
): Unsubscribe {
  let releaseLock: (() => void) | undefined;

  function setScreenAwake(isAwake: boolean): void {
    if (isAwake) {
      releaseLock ??= keepAwake.acquireLock();
    } else {
      releaseLock?.();
      releaseLock = undefined;
    }
  }

  const unsubscribe = store.subscribe(({ session }, { session: previousSession }) => {
    if (session === previousSession) return;
    setScreenAwake(AWAKE_PHASES.includes(session.phase));
    const cue = getCue(session, previousSession);
    if (!cue || session.phase === "idle") return;
    haptics.playCue(cue);
    if (session.setup.isSoundEnabled) tonePlayer.playCue(cue);
  });

  return () => {
    unsubscribe();
    setScreenAwake(false);
  };
}
