import type { RunRecord } from "@/database/queries/run-records";
import {
  IDLE_RUN_STATE,
  type Readiness,
  type RunSession,
  type RunSetup,
  type RunStore,
} from "@/store/run-store";
import type { SpeedSample } from "@/timing/types";
import { createRunRecord } from "../create-run-record";
import type { DeviceServices } from "../device-services";
import type { Unsubscribe } from "../device/system";
import { startRunAttempt, type ActiveEngineState } from "./run-attempt";

export interface RunRecorder {
  /** Returns false, and does nothing, while another run is armed, running or not yet saved. */
  arm(setup: RunSetup): boolean;
  retrySave(): void;
  /** Returns to Idle from any phase. A run in progress is not saved. */
  reset(): void;
}

interface RunRecorderOptions {
  services: Pick<DeviceServices, "clock" | "appLifecycle" | "accelerometer" | "createId">;
  store: RunStore;
  saveRecord(record: RunRecord): Promise<void>;
}

const ARMABLE_PHASES: RunSession["phase"][] = ["idle", "saved", "disconnected"];

function getReadiness(isStartConditionMet: boolean, sample: SpeedSample | null): Readiness {
  if (!sample) return "noSignal";
  return isStartConditionMet ? "ready" : "notReady";
}

/** Returns `session` itself when nothing changed, so a sample does not re-render the screen. */
function getNextSession(
  session: RunSession,
  setup: RunSetup,
  state: ActiveEngineState,
  sample: SpeedSample | null,
): RunSession {
  if (state.phase !== "armed") {
    return session.phase === "running" ? session : { phase: "running", setup };
  }
  const readiness = getReadiness(state.isStartConditionMet, sample);
  return session.phase === "armed" && session.readiness === readiness
    ? session
    : { phase: "armed", setup, readiness };
}

export function createRunRecorder({
  services,
  store,
  saveRecord,
}: RunRecorderOptions): RunRecorder {
  let stopAttempt: Unsubscribe | undefined;

  function publishUpdate(
    setup: RunSetup,
    state: ActiveEngineState,
    sample: SpeedSample | null,
  ): void {
    const updatedAtMs = state.phase === "running" ? services.clock.getMonotonicMs() : null;
    store.setState(({ session }) => ({
      session: getNextSession(session, setup, state, sample),
      speedMps: sample?.speedMps ?? null,
      accuracyCm: sample?.accuracyCm ?? null,
      progress:
        state.phase === "armed"
          ? null
          : { elapsedMs: state.elapsedMs, updatedAtMs, trace: state.liveTrace },
    }));
  }

  function startAttempt(setup: RunSetup): void {
    store.setState({
      session: { phase: "armed", setup, readiness: "noSignal" },
      speedMps: null,
      progress: null,
    });
    stopAttempt = startRunAttempt(services, setup, {
      onUpdate: (state, sample) => publishUpdate(setup, state, sample),
      onFinish({ result, startedAt, isSourceLost }) {
        const identity = { id: services.createId(), vehicleId: setup.vehicle.id, startedAt };
        const record = createRunRecord(identity, setup.config, result);
        void saveRun(setup, record, setup.isAutoRearmEnabled && !isSourceLost);
      },
      onDisconnectWhileArmed: () => store.setState({ session: { phase: "disconnected", setup } }),
    });
  }

  async function saveRun(setup: RunSetup, record: RunRecord, shouldRearm: boolean): Promise<void> {
    const savingSession: RunSession = { phase: "saving", setup, record };
    store.setState({ session: savingSession });
    const outcome = await saveRecord(record).then(
      (): RunSession => ({ phase: "saved", setup, record }),
      (error: unknown): RunSession => ({ phase: "saveFailed", setup, record, error }),
    );
    // reset() was called during the write.
    if (store.getState().session !== savingSession) return;

    if (outcome.phase === "saved") {
      store.setState(({ savedRuns }) => ({ savedRuns: [record.run, ...savedRuns] }));
    }
    if (outcome.phase === "saved" && shouldRearm) startAttempt(setup);
    else store.setState({ session: outcome });
  }

  return {
    arm(setup) {
      if (!ARMABLE_PHASES.includes(store.getState().session.phase)) return false;
      startAttempt(setup);
      return true;
    },
    retrySave() {
      const { session } = store.getState();
      if (session.phase === "saveFailed") void saveRun(session.setup, session.record, false);
    },
    reset() {
      stopAttempt?.();
      store.setState(IDLE_RUN_STATE);
    },
  };
}
