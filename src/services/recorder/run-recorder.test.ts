import { randomUUID } from "node:crypto";
import { createClock } from "@/adapters/clock";
import type { RunRecord } from "@/database/queries/run-records";
import { createPhoneGpsStore } from "@/store/phone-gps-store";
import { createRunStore } from "@/store/run-store";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import { createFakeHardware } from "../../../dev/fake-hardware";
import { ACCELERATION_FEED, addTransition } from "../../../dev/scenarios";
import { FAKE_DEVICES } from "../../../dev/sensors/fake-devices";
import { createFakeAppLifecycle } from "../../../test/support/fake-system";
import { createVehicle } from "../../../test/support/run-fixtures";
import { advanceTime } from "../../../test/support/sensor-harness";
import { createPhoneGps } from "../phone-gps";
import { openSensorLink } from "../sensors/sensor-link";
import type { SensorConnection } from "../sensors/types";
import type { SpeedSource } from "../speed-source";
import { createRunRecorder } from "./run-recorder";

const RANGE = { fromSpeed: 0, toSpeed: 100, unit: "kmh" } as const;
const LAUNCH_MS = 3000;
const MID_RUN_MS = 6000;

/** A recorder on fake hardware whose writes stay pending until the test settles them. */
function createRecorderHarness() {
  const clock = createClock();
  const hardware = createFakeHardware(clock, false);
  const appLifecycle = createFakeAppLifecycle();
  const services = { ...hardware, clock, appLifecycle, createId: randomUUID };
  const store = createRunStore();
  const writes: { record: RunRecord; resolve(): void; reject(error: Error): void }[] = [];
  const recorder = createRunRecorder({
    services,
    store,
    saveRecord: (record) =>
      new Promise((resolve, reject) => writes.push({ record, resolve, reject })),
  });

  function armRun(source: SpeedSource): void {
    recorder.arm({
      vehicle: createVehicle(),
      source,
      config: { ...DEFAULT_TIMING_SETTINGS, range: RANGE, source: source.kind },
      isSoundEnabled: false,
      isAutoRearmEnabled: true,
    });
  }

  return {
    ...services,
    store,
    recorder,
    writes,
    armRun,
    getSession: () => store.getState().session,
    async armWithPhoneGps() {
      const phoneGps = createPhoneGps(services, createPhoneGpsStore());
      await phoneGps.requestAccess();
      armRun(phoneGps.source);
    },
    async armWithReceiver(): Promise<SensorConnection> {
      const onConnect = jest.fn();
      openSensorLink({
        ...services,
        bleId: FAKE_DEVICES.rtk.bleId,
        knownKind: null,
        onConnect,
        onKindChange: jest.fn(),
        onTelemetry: jest.fn(),
        onFailure: jest.fn(),
      });
      await advanceTime(1000);
      const [connection] = onConnect.mock.lastCall;
      armRun(connection.speedSource);
      return connection;
    },
    /** Stops the vehicle and accelerates it to 110 km/h, or for `durationMs` of that drive. */
    async driveVehicle(durationMs?: number) {
      const drive = addTransition(hardware.vehicle.getCurrentSpeedMps(), ACCELERATION_FEED);
      hardware.vehicle.startDrive(drive);
      await advanceTime(durationMs ?? drive.durationMs);
    },
    async completeWrite() {
      writes.at(-1).resolve();
      await advanceTime(0);
    },
    async failWrite() {
      writes.at(-1).reject(new Error("database or disk is full"));
      await advanceTime(0);
    },
  };
}

let harness: ReturnType<typeof createRecorderHarness>;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-10T12:00:00Z") });
  harness = createRecorderHarness();
});
afterEach(() => jest.useRealTimers());

describe("auto re-arm", () => {
  test("arms again after the write", async () => {
    await harness.armWithReceiver();
    await harness.driveVehicle();

    await harness.completeWrite();

    expect(harness.getSession().phase).toBe("armed");
  });

  test("ends with the saved run when the sensor disconnects during the write", async () => {
    await harness.armWithReceiver();
    await harness.driveVehicle();

    harness.sensorSource.dropConnection();
    await harness.completeWrite();

    expect(harness.getSession().phase).toBe("saved");
  });

  test("ends with the saved run when location access is revoked during the write", async () => {
    await harness.armWithPhoneGps();
    await harness.driveVehicle();

    harness.location.setAccess("denied");
    await advanceTime(0);
    await harness.completeWrite();

    expect(harness.getSession().phase).toBe("saved");
  });

  test("does not restart the GPS watcher between runs", async () => {
    const watchFixes = jest.spyOn(harness.location, "watchFixes");
    await harness.armWithPhoneGps();
    await harness.driveVehicle();

    await harness.completeWrite();

    expect(watchFixes).toHaveBeenCalledTimes(1);
  });

  test("stores the next run as rtk after the receiver is promoted", async () => {
    const connection = await harness.armWithReceiver();
    await connection.writeCorrections(Uint8Array.of(0xd3));
    await harness.driveVehicle();
    await harness.completeWrite();

    await harness.driveVehicle();

    expect(harness.writes.map(({ record }) => record.run.source)).toEqual(["gnss", "rtk"]);
  });

  test("does not arm again after a reset during the write", async () => {
    await harness.armWithReceiver();
    await harness.driveVehicle();

    harness.recorder.reset();
    await harness.completeWrite();

    expect(harness.getSession().phase).toBe("idle");
  });
});

describe("after a failed write", () => {
  beforeEach(async () => {
    await harness.armWithPhoneGps();
    await harness.driveVehicle();
    await harness.failWrite();
  });

  test("releases the watchers, listeners and timers", () => {
    expect(harness.location.getWatcherCount()).toBe(0);
    expect(harness.appLifecycle.getListenerCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("repeated retries write the run once more", () => {
    harness.recorder.retrySave();
    harness.recorder.retrySave();

    const [{ record }] = harness.writes;
    expect(harness.writes.map((write) => write.record)).toEqual([record, record]);
  });

  test("a successful retry ends with the saved run instead of arming again", async () => {
    harness.recorder.retrySave();

    await harness.completeWrite();

    expect(harness.getSession().phase).toBe("saved");
  });

  test("arming does not replace the unsaved run", async () => {
    await harness.armWithReceiver();

    expect(harness.getSession().phase).toBe("saveFailed");
  });
});

describe("in the background, with a sensor that still delivers samples", () => {
  beforeEach(() => harness.armWithReceiver());

  test("starts no run", async () => {
    harness.appLifecycle.setState("background");

    await harness.driveVehicle();

    expect(harness.writes).toEqual([]);
  });

  test("starts no run after auto re-arm", async () => {
    await harness.driveVehicle(MID_RUN_MS);
    harness.appLifecycle.setState("background");
    await harness.completeWrite();

    await harness.driveVehicle();

    expect(harness.writes.map(({ record }) => record.run.abortReason)).toEqual(["background"]);
  });

  test("saves a run whose write was already pending", async () => {
    await harness.driveVehicle();

    harness.appLifecycle.setState("background");
    await harness.completeWrite();

    expect(harness.store.getState().savedRuns).toMatchObject([{ status: "complete" }]);
  });

  test("times a run again once the app is active", async () => {
    harness.appLifecycle.setState("background");
    harness.appLifecycle.setState("active");

    await harness.driveVehicle();

    expect(harness.writes).toMatchObject([{ record: { run: { status: "complete" } } }]);
  });
});

test("startedAt ignores a jump of the source's clock that aborts the run", async () => {
  const subscribe = jest.fn(() => jest.fn());
  harness.armRun({ kind: "gnss", subscribe });
  const [{ onSample }] = subscribe.mock.lastCall;
  for (let timeMs = 0; timeMs < MID_RUN_MS; timeMs += 100) {
    onSample({ timeMs, speedMps: ACCELERATION_FEED.getSpeedMps(timeMs) });
    await advanceTime(100);
  }

  onSample({ timeMs: 3_600_000, speedMps: 15 });

  const expectedEpochMs = Date.now() - MID_RUN_MS + LAUNCH_MS;
  expect(Date.parse(harness.writes[0].record.run.startedAt)).toBe(expectedEpochMs);
});

test("clears the previous source's accuracy when armed again", async () => {
  await harness.armWithReceiver();
  await advanceTime(1000);
  harness.sensorSource.dropConnection();

  await harness.armWithPhoneGps();

  expect(harness.store.getState().accuracyCm).toBeNull();
});
