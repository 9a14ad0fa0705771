import { fireEvent, screen, within } from "expo-router/testing-library";
import { listRangePresets } from "@/database/queries/range-presets";
import { updateSettings } from "@/database/queries/settings";
import { ACCELERATION_FEED } from "../../dev/scenarios";
import { failWrites } from "../support/database-faults";
import {
  advanceTime,
  flushUpdates,
  navigateTo,
  pressButton,
  pressDialogButton,
  typeText,
} from "../support/render-app";
import { applyDeviceChange, createSensorTestApp } from "../support/sensor-app";

/** Times in ACCELERATION_FEED, which launches at 3 s and passes 100 km/h at 8.56 s. */
const PHASE_TIMES_MS = { armed: 1000, running: 4000, finalizing: 8800 };
const COMPLETE_RUN = { status: "complete", durationMs: 5556 };

let app: Awaited<ReturnType<typeof createSensorTestApp>>;
beforeEach(async () => {
  app = await createSensorTestApp();
});

const FAULTS = {
  "Bluetooth off": () => app.services.sensorSource.setBluetoothState("off"),
  "Bluetooth denied": () => app.services.sensorSource.setBluetoothState("denied"),
  "location denied": () => app.services.location.setAccess("denied"),
  background: () => app.services.appLifecycle.setState("background"),
};

async function driveToPhase(phase: keyof typeof PHASE_TIMES_MS) {
  await app.addSensor("gnss");
  await app.launchAndConnect();
  await app.driveRun(ACCELERATION_FEED, PHASE_TIMES_MS[phase]);
}

async function launchWithCorrections(initialUrl: string) {
  await app.addCaster(await app.addSensor("rtk"));
  await app.launchAndConnect(initialUrl);
  expect(app.services.tcp.getOpenConnectionCount()).toBe(1);
}

describe("a run timed by a sensor", () => {
  test.each([
    ["Bluetooth off", "armed", []],
    ["Bluetooth off", "running", [{ status: "aborted", abortReason: "disconnect" }]],
    ["Bluetooth off", "finalizing", [COMPLETE_RUN]],
    ["Bluetooth denied", "armed", []],
    ["Bluetooth denied", "running", [{ status: "aborted", abortReason: "disconnect" }]],
    ["Bluetooth denied", "finalizing", [COMPLETE_RUN]],
    ["background", "armed", []],
    ["background", "running", [{ status: "aborted", abortReason: "background" }]],
    ["background", "finalizing", [COMPLETE_RUN]],
    ["location denied", "running", [COMPLETE_RUN]],
  ] as const)("%s while %s saves %j", async (faultName, phase, expectedRuns) => {
    await driveToPhase(phase);

    await applyDeviceChange(FAULTS[faultName]);
    await advanceTime(ACCELERATION_FEED.durationMs - PHASE_TIMES_MS[phase]);

    expect(await app.listRuns()).toMatchObject(expectedRuns);
  });

  test.each([
    ["armed", "Sensor disconnected"],
    ["running", "Run aborted: Sensor disconnected"],
  ] as const)("Bluetooth off while %s shows %j", async (phase, expectedText) => {
    await driveToPhase(phase);

    await applyDeviceChange(FAULTS["Bluetooth off"]);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each(["armed", "running"] as const)(
    "Bluetooth off while %s releases the keep-awake lock",
    async (phase) => {
      await driveToPhase(phase);

      await applyDeviceChange(FAULTS["Bluetooth off"]);

      expect(app.services.keepAwake.getLockCount()).toBe(0);
    },
  );

  test("auto re-arm opens the result when the sensor disconnects after the finish", async () => {
    await updateSettings(app.database, { isAutoRearmEnabled: true });
    await driveToPhase("finalizing");

    await applyDeviceChange(FAULTS["Bluetooth off"]);

    expect(screen.getByTestId("run-time")).toHaveTextContent("5.56");
  });

  test("Retry saves a run whose write failed before Bluetooth off and background", async () => {
    const removeFault = await failWrites(app.connection, "INSERT", "samples");
    await driveToPhase("finalizing");
    await advanceTime(1000);
    await applyDeviceChange(FAULTS["Bluetooth off"]);
    await applyDeviceChange(FAULTS.background);
    await removeFault();

    await pressButton("Retry");

    expect(await app.listRuns()).toMatchObject([COMPLETE_RUN]);
  });
});

test.each(["stalled", "flood"] as const)(
  "a run keeps its time with the caster failure %s",
  async (casterFailure) => {
    await launchWithCorrections("/");
    app.services.tcp.setFailure(casterFailure);

    await app.driveRun(ACCELERATION_FEED);

    expect(await app.listRuns()).toMatchObject([COMPLETE_RUN]);
  },
);

test("a double tap on Save stores a range once", async () => {
  await app.launch("/range");
  await typeText("From", "30");
  await typeText("To", "70");
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  const presets = await listRangePresets(app.database);
  expect(presets.filter(({ fromSpeed }) => fromSpeed === 30)).toHaveLength(1);
});

test("the console stops when its screen loses focus", async () => {
  const readConsoleLines = () =>
    within(screen.getByTestId("console", { includeHiddenElements: true }))
      .getAllByText(/^\$.*\*/, { includeHiddenElements: true })
      .map((line) => line.props.children[1]);
  const sensorId = await app.addSensor("gnss");
  await app.launchAndConnect(`/sensor/${sensorId}`);
  await navigateTo(`/sensor/${sensorId}/ntrip`);
  const linesAtBlur = readConsoleLines();

  await advanceTime(1000);

  expect(readConsoleLines()).toEqual(linesAtBlur);
});

describe("Delete all data, while corrections stream,", () => {
  beforeEach(async () => {
    await launchWithCorrections("/settings");
    await pressButton(/Delete all data/);
    await pressDialogButton("Delete");
  });

  test("closes the sensor's link and the caster's socket", () => {
    expect(app.services.sensorSource.getLinkCount()).toBe(0);
    expect(app.services.tcp.getOpenConnectionCount()).toBe(0);
  });

  test("deletes the caster's password", () => {
    expect(app.services.secureStore.listKeys()).toEqual([]);
  });
});

test("unmounting during a run with corrections releases every resource", async () => {
  await launchWithCorrections("/");
  await app.driveRun(ACCELERATION_FEED, PHASE_TIMES_MS.running);

  screen.unmount();
  await advanceTime(1000);

  const { sensorSource, tcp, network, appLifecycle, keepAwake } = app.services;
  expect(jest.getTimerCount()).toBe(0);
  expect(sensorSource.getSubscriptionCount()).toBe(0);
  expect(tcp.getOpenConnectionCount()).toBe(0);
  expect(network.getListenerCount()).toBe(0);
  expect(appLifecycle.getListenerCount()).toBe(0);
  expect(keepAwake.getLockCount()).toBe(0);
});
