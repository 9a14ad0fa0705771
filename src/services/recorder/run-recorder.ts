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
import { createRunAttempt, type ActiveEngineState } from "./run-attempt";
import { openRunInputs, type RunInputs } from "./run-inputs";

export interface RunRecorder {
  /** Returns false, and does nothing, while another run is armed, running or not yet saved. */
  arm(setup: RunSetup): boolean;
  /** Repeats a failed write. Auto re-arm does not resume afterwards. */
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

/** A receiver's kind changes from "gnss" to "rtk" at its first float or fixed solution. */
function updateSourceKind(setup: RunSetup): RunSetup {
  return { ...setup, config: { ...setup.config, source: setup.source.kind } };
}

export function createRunRecorder({
  services,
  store,
  saveRecord,
}: RunRecorderOptions): RunRecorder {
  /** Open while the session is armed, running or in its first write of a run. */
  let inputs: RunInputs | undefined;

  function closeInputs(): void {
    inputs?.close();
    inputs = undefined;
  }

  function endSession(session: RunSession): void {
    closeInputs();
    store.setState({ session });
  }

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
    const attempt = createRunAttempt(services.clock, setup.config, {
      onUpdate: (state, sample) => publishUpdate(setup, state, sample),
      onFinish(result, startedAt) {
        const identity = { id: services.createId(), vehicleId: setup.vehicle.id, startedAt };
        void saveRun(setup, createRunRecord(identity, setup.config, result));
      },
      onDisconnectWhileArmed: () => endSession({ phase: "disconnected", setup }),
    });
    inputs ??= openRunInputs(services, setup.source);
    inputs.setAttempt(attempt);
    store.setState({
      session: { phase: "armed", setup, readiness: "noSignal" },
      speedMps: null,
      accuracyCm: null,
      progress: null,
    });
  }

  async function saveRun(setup: RunSetup, record: RunRecord): Promise<void> {
    const savingSession: RunSession = { phase: "saving", setup, record };
    store.setState({ session: savingSession });
    const outcome = await saveRecord(record).then(
      (): RunSession => ({ phase: "saved", setup, record }),
      (error: unknown): RunSession => ({ phase: "saveFailed", setup, record, error }),
    );
    // reset() was called during the write.
    if (store.getState().session !== savingSession) return;
    if (outcome.phase === "saveFailed") return endSession(outcome);

    store.setState(({ savedRuns }) => ({ savedRuns: [record.run, ...savedRuns] }));
    const canRearm = inputs !== undefined && !inputs.hasSourceDisconnected();
    if (setup.isAutoRearmEnabled && canRearm) startAttempt(updateSourceKind(setup));
    else endSession(outcome);
  }

  return {
    arm(setup) {
      if (!ARMABLE_PHASES.includes(store.getState().session.phase)) return false;
      startAttempt(setup);
      return true;
    },
    retrySave() {
      const { session } = store.getState();
      if (session.phase === "saveFailed") void saveRun(session.setup, session.record);
    },
    reset() {
      closeInputs();
      store.setState(IDLE_RUN_STATE);
    },
  };
}
