import { screen } from "expo-router/testing-library";
import type { ReactTestInstance } from "react-test-renderer";
import { ACCELERATION_FEED } from "../../dev/scenarios";
import { dragCursor } from "../support/drag-cursor";
import { advanceTime, createTestApp, pressButton } from "../support/render-app";
import { createSensorTestApp } from "../support/sensor-app";

const EPOCH_INTERVAL_MS = 40;
const EPOCHS_PER_SECOND = 25;
/** ACCELERATION_FEED launches at 3 s and passes 100 km/h at 8.56 s. */
const RUNNING_MS = 4000;

function getChildren(instance: ReactTestInstance): ReactTestInstance[] {
  return instance.children.filter((child) => typeof child !== "string");
}

function getPropsByInstance(): Map<ReactTestInstance, unknown> {
  const instances = screen.UNSAFE_root.findAll(() => true);
  return new Map(instances.map((instance) => [instance, instance.props]));
}

/** A component that renders gives its children new props objects. Only the topmost is listed. */
function listRenderRoots(instance: ReactTestInstance, previousProps: Map<unknown, unknown>) {
  const children = getChildren(instance);
  return children.some((child) => child.props !== previousProps.get(child))
    ? [instance.type.displayName ?? instance.type.name]
    : children.flatMap((child) => listRenderRoots(child, previousProps));
}

/** Returns, by component name, the number of steps in which a render began at that component. */
async function countRenders(stepCount: number, runStep: (index: number) => Promise<void>) {
  const renderCounts: Record<string, number> = {};
  for (let index = 0; index < stepCount; index++) {
    const previousProps = getPropsByInstance();
    await runStep(index);
    for (const name of new Set<string>(listRenderRoots(screen.UNSAFE_root, previousProps))) {
      renderCounts[name] = (renderCounts[name] ?? 0) + 1;
    }
  }
  return renderCounts;
}

async function countRendersDuringRun(epochCount: number) {
  const app = await createSensorTestApp();
  await app.addSensor("raceBox");
  await app.launchAndConnect();
  await app.driveRun(ACCELERATION_FEED, RUNNING_MS);
  return countRenders(epochCount, () => advanceTime(EPOCH_INTERVAL_MS));
}

test("a 25 Hz run renders only the readouts and the trace", async () => {
  const renderCounts = await countRendersDuringRun(2 * EPOCHS_PER_SECOND);

  expect(Object.keys(renderCounts).sort()).toEqual([
    "ElapsedTime",
    "GaugeArc",
    "LiveTrace",
    "SpeedReadout",
  ]);
});

test("a 25 Hz run renders the trace 10 times a second", async () => {
  const renderCounts = await countRendersDuringRun(2 * EPOCHS_PER_SECOND);

  expect(renderCounts.LiveTrace).toBe(20);
});

test("a cursor drag renders only the readouts", async () => {
  const app = await createTestApp();
  const run = await app.addRun({ vehicleId: (await app.addVehicle()).id });
  await app.launch(`/run/${run.id}`);
  await pressButton("Cursors");

  const renderCounts = await countRenders(5, (index) =>
    dragCursor(38 + 20 * index, 58 + 20 * index),
  );

  expect(renderCounts).toEqual({ CursorReadout: 5, CursorStepper: 5 });
});
