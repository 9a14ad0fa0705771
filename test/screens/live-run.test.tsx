import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { updateSettings } from "@/database/queries/settings";
import { runs, samples } from "@/database/schema";
import { ACCELERATION_FEED, addTransition, BRAKING_FEED, LIFT_OFF_FEED } from "../../dev/scenarios";
import { createRampDrive } from "../../dev/simulator/drive";
import { failWrites } from "../support/database-faults";
import { driveRun, selectRange } from "../support/driving";
import { advanceTime, createTestApp, flushUpdates, pressButton } from "../support/render-app";

/** Times in ACCELERATION_FEED, which launches at 3 s and passes 100 km/h at 8.56 s. */
const ARMED_MS = 2500;
const RUNNING_MS = 6200;
const FINALIZING_MS = 9500;

let app;
beforeEach(async () => {
  app = await createTestApp();
  await app.addVehicle();
});

const readRuns = () => app.database.select().from(runs);
const getCues = (player) => player.playCue.mock.calls.flat();

async function launchAndDrive(durationMs?: number, drive = ACCELERATION_FEED) {
  await app.launch();
  await driveRun(app, drive, durationMs);
}

async function applyDeviceEvent(event: () => void) {
  await act(async () => event());
  await flushUpdates();
}

describe("guidance", () => {
  test.each([
    [0, 100, "ACCELERATION_FEED", "Launch when ready"],
    [0, 100, "BRAKING_FEED", "Come to a stop"],
    [80, 120, "BRAKING_FEED", "Slow to below 80 km/h"],
    [100, 0, "ACCELERATION_FEED", "Speed up past 100 km/h"],
    [100, 0, "BRAKING_FEED", "Brake when ready"],
  ])("for %d-%d at the start of %s is %j", async (fromSpeed, toSpeed, feedName, expectedText) => {
    await selectRange(app, fromSpeed, toSpeed);

    await launchAndDrive(ARMED_MS, { ACCELERATION_FEED, BRAKING_FEED }[feedName]);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe("a run in progress", () => {
  test("shows the speed and the elapsed time", async () => {
    await launchAndDrive(RUNNING_MS);

    expect(screen.getByTestId("gauge-speed")).toHaveTextContent("54");
    expect(screen.getByTestId("elapsed-time")).toHaveTextContent(/^3\.[12]\d$/);
  });

  test("shows the splits that it has passed", async () => {
    await launchAndDrive(RUNNING_MS);

    expect(screen.getByLabelText("0–40: 2.22 s")).toBeVisible();
  });

  test("keeps the screen awake", async () => {
    await launchAndDrive(RUNNING_MS);

    expect(app.services.keepAwake.getLockCount()).toBe(1);
  });

  test("is not saved after Cancel", async () => {
    await launchAndDrive(RUNNING_MS);

    await pressButton("Cancel");
    await advanceTime(ACCELERATION_FEED.durationMs);

    expect(await readRuns()).toEqual([]);
  });

  test("releases the screen lock on back navigation", async () => {
    await launchAndDrive(RUNNING_MS);

    await applyDeviceEvent(router.back);

    expect(app.services.keepAwake.getLockCount()).toBe(0);
  });

  test("leaves no timer, watcher or listener when the app unmounts", async () => {
    await launchAndDrive(RUNNING_MS);

    screen.unmount();
    await advanceTime(1000);

    expect(jest.getTimerCount()).toBe(0);
    expect(app.services.location.getWatcherCount()).toBe(0);
    expect(app.services.appLifecycle.getListenerCount()).toBe(0);
  });
});

test("opens Live run once on a double tap on Start", async () => {
  await app.launch();
  const startButton = screen.getByRole("button", { name: "Start" });
  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await flushUpdates();

  await pressButton("Cancel");

  expect(router.canGoBack()).toBe(false);
});

test("returns to Home when a link opens Live run", async () => {
  await app.launch("/live");

  expect(screen).toHavePathname("/");
});

describe("cues", () => {
  test("plays ready, start and finish as tones and haptics", async () => {
    await launchAndDrive();

    expect(getCues(app.services.tonePlayer)).toEqual(["ready", "start", "finish"]);
    expect(getCues(app.services.haptics)).toEqual(["ready", "start", "finish"]);
  });

  test("plays no tone with sound off", async () => {
    await updateSettings(app.database, { isSoundEnabled: false });

    await launchAndDrive();

    expect(getCues(app.services.tonePlayer)).toEqual([]);
  });
});

describe("interruptions", () => {
  const EVENTS = {
    background: () => app.services.appLifecycle.setState("background"),
    "revoked permission": () => app.services.location.setAccess("denied"),
  };

  test.each([
    ["background", ARMED_MS, []],
    ["background", RUNNING_MS, [{ status: "aborted", abortReason: "background" }]],
    ["background", FINALIZING_MS, [{ status: "complete", durationMs: 5556 }]],
    ["revoked permission", ARMED_MS, []],
    ["revoked permission", RUNNING_MS, [{ status: "aborted", abortReason: "disconnect" }]],
    ["revoked permission", FINALIZING_MS, [{ status: "complete", durationMs: 5556 }]],
  ])("%s at %d ms saves %j", async (eventName, timeMs, expectedRuns) => {
    await launchAndDrive(timeMs);

    await applyDeviceEvent(EVENTS[eventName]);

    expect(await readRuns()).toMatchObject(expectedRuns);
  });

  test("explains a disconnect while armed", async () => {
    await launchAndDrive(ARMED_MS);

    await applyDeviceEvent(app.services.location.failWatchers);

    expect(screen.getByText(/stopped before the run started/)).toBeVisible();
  });

  test("aborts when the samples stop altogether", async () => {
    await launchAndDrive(RUNNING_MS);

    app.services.location.setHasSignal(false);
    await advanceTime(2500);

    expect(screen.getByText("Run aborted: Signal lost")).toBeVisible();
  });

  test("arms again from the abort notice", async () => {
    await launchAndDrive(undefined, LIFT_OFF_FEED);

    await pressButton("Run again");

    expect(screen.getByText("Armed")).toBeVisible();
  });
});

describe("a write that fails part-way", () => {
  let removeFault;
  beforeEach(async () => {
    removeFault = await failWrites(app.connection, "INSERT", "samples");
    await launchAndDrive();
  });

  test("stores no part of the run", async () => {
    expect(await readRuns()).toEqual([]);
  });

  test("keeps the result on screen with the cause", () => {
    expect(screen.getByText("5.56")).toBeVisible();
    expect(screen.getByText("database or disk is full")).toBeVisible();
  });

  test("saves the whole run on Retry", async () => {
    await removeFault();

    await pressButton("Retry");

    expect(await readRuns()).toMatchObject([{ sampleCount: await app.database.$count(samples) }]);
  });

  test("asks before discarding the result", async () => {
    await applyDeviceEvent(router.back);

    expect(screen.getByText("Discard this run?")).toBeVisible();
  });
});

test("shows each result and arms again with auto re-arm", async () => {
  await updateSettings(app.database, { isAutoRearmEnabled: true });
  await launchAndDrive();
  const secondDrive = addTransition(
    app.services.vehicle.getCurrentSpeedMps(),
    createRampDrive({ fromKmh: 0, toKmh: 150, accelerationMps2: 6 }),
  );

  app.services.vehicle.startDrive(secondDrive);
  await advanceTime(secondDrive.durationMs);

  expect(screen.getByTestId("latest-result")).toHaveTextContent("4.63");
  expect(screen.getByLabelText("Run 1: 5.56 s")).toBeVisible();
  expect(screen.getByText("Armed")).toBeVisible();
});
