import { fireEvent, screen, within } from "expo-router/testing-library";
import { LineChart } from "@/components/charts/line-chart";
import { insertRunRecord } from "@/database/queries/run-records";
import { createRunRecord } from "@/services/create-run-record";
import { replaySamples } from "@/timing/replay-samples";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import { dragCursor } from "../support/drag-cursor";
import {
  createTestApp,
  pressButton,
  pressDialogButton,
  pressElement,
  typeText,
} from "../support/render-app";

const ZERO_TO_100_KMH = { fromSpeed: 0, toSpeed: 100, unit: "kmh" } as const;
/** The plot's ends before the first layout event, which jest never sends. */
const [PLOT_LEFT_PIXEL, PLOT_RIGHT_PIXEL] = [38, 262];

/** Opens the cursors of a run that the engine timed from check 4's feed: 5 m/s² at 10 Hz. */
async function openCursors(timingSettings = {}) {
  const app = await createTestApp();
  const vehicle = await app.addVehicle();
  const samples = Array.from({ length: 85 }, (_, index) => ({
    timeMs: index * 100,
    speedMps: Math.max(0, 5 * (index / 10 - 2)),
  }));
  const config = {
    ...DEFAULT_TIMING_SETTINGS,
    ...timingSettings,
    range: ZERO_TO_100_KMH,
    source: "gnss",
  } as const;
  const identity = { id: "run-1", vehicleId: vehicle.id, startedAt: "2027-01-10T14:32:00.000Z" };
  const [result] = replaySamples(samples, config);
  await insertRunRecord(app.database, createRunRecord(identity, config, result));
  await app.launch("/run/run-1");
  await pressButton("Cursors");
  return { ...app, result };
}

function getCursor(name: string) {
  return screen.getByRole("adjustable", { name: `Cursor ${name}` });
}

function getReadout() {
  return screen.getByTestId("cursor-readout");
}

async function typeCursorSpeed(name: string, speed: string) {
  await pressElement(getCursor(name));
  await typeText("Speed", speed);
  await pressDialogButton("Done");
}

test("check 6: cursors at 40 and 80 km/h read 2.22 s and 0.51 g", async () => {
  await openCursors();

  await typeCursorSpeed("A", "40");
  await typeCursorSpeed("B", "80");

  expect(within(getReadout()).getByText("2.22 s")).toBeVisible();
  expect(within(getReadout()).getByText("0.51 g")).toBeVisible();
});

test.each([0, 1])(
  "cursors at both ends equal the headline with %d ft of rollout",
  async (rolloutFt) => {
    const { result } = await openCursors({ rolloutFt });

    const headlineTime = screen.getByTestId("run-time").props.children;
    expect(within(getReadout()).getByText(`${headlineTime} s`)).toBeVisible();
    expect(within(getReadout()).getByText(`${result.distanceM.toFixed(1)} m`)).toBeVisible();
  },
);

test("crossed cursors read the same subrange", async () => {
  await openCursors();

  await typeCursorSpeed("A", "80");
  await typeCursorSpeed("B", "40");

  expect(within(getReadout()).getByText("2.22 s")).toBeVisible();
});

test("a typed speed can have a decimal comma", async () => {
  await openCursors();

  await typeCursorSpeed("A", " 40,5 ");

  expect(getCursor("A")).toHaveTextContent(/^40\.5A/);
});

test.each(["120", "-1", "fast", ""])("the typed speed '%s' is refused", async (text) => {
  await openCursors();

  await typeCursorSpeed("A", text);

  expect(screen.getByText("Enter a speed from 0 to 100 km/h.")).toBeVisible();
});

test("a step moves a cursor to the crossing of the next round speed", async () => {
  await openCursors();

  await pressButton("Lower the speed of cursor B");

  expect(within(getReadout()).getByText("5.28 s")).toBeVisible();
});

test("a step into the rollout is disabled", async () => {
  await openCursors({ rolloutFt: 1 });

  expect(screen.getByRole("button", { name: "Lower the speed of cursor A" })).toBeDisabled();
});

test("a screen reader can adjust a cursor", async () => {
  await openCursors();

  fireEvent(getCursor("A"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(getCursor("A")).toHaveAccessibilityValue({ text: /^5\skm\/h$/ });
});

test("a drag snaps the cursor to a sample", async () => {
  await openCursors();

  // This pixel is at 2.04 s, and the nearest sample is at 2 s and 36 km/h.
  await dragCursor(PLOT_LEFT_PIXEL, 117);

  expect(getCursor("A")).toHaveTextContent(/^36A/);
});

test("a drag to another sample plays a haptic tick", async () => {
  const { services } = await openCursors();

  await dragCursor(PLOT_RIGHT_PIXEL, 150);

  expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
});

test("a drag updates the readout without re-rendering the chart", async () => {
  await openCursors();
  const propsBeforeDrag = screen.UNSAFE_getByType(LineChart).props;

  await dragCursor(PLOT_LEFT_PIXEL, 117);

  expect(within(getReadout()).getByText("3.56 s")).toBeVisible();
  expect(screen.UNSAFE_getByType(LineChart).props).toBe(propsBeforeDrag);
});
