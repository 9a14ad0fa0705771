import { screen } from "expo-router/testing-library";
import { strToU8 } from "fflate";
import { ACCELERATION_FEED, addTransition, BRAKING_FEED } from "../../dev/scenarios";
import { FAKE_DEVICES } from "../../dev/sensors/fake-devices";
import { formatSentence } from "../../dev/sensors/receiver-messages";
import { selectRange } from "../support/driving";
import { applyDeviceChange, createSensorTestApp } from "../support/sensor-app";

/** ACCELERATION_FEED is at 36 km/h by then. */
const MID_RUN_MS = 5000;
const TOLERANCE_MS = 20;
/** OBD reports whole km/h, and one step lasts 56 ms at 5 m/s². */
const OBD_SPEED_STEP_MS = 56;

test.each(["gnss", "raceBox"] as const)(
  "check 4: 0–100 km/h at 5 m/s² takes 5.56 s from %s bytes",
  async (deviceName) => {
    const app = await createSensorTestApp();
    await app.addSensor(deviceName);
    await app.launchAndConnect();

    await app.driveRun(ACCELERATION_FEED);

    const [run] = await app.listRuns();
    expect(run).toMatchObject({ status: "complete", source: "gnss" });
    expect(Math.abs(run.durationMs - 5556)).toBeLessThanOrEqual(TOLERANCE_MS);
    expect(run.distanceM).toBeCloseTo(77.2, 0);
  },
);

test("OBD bytes time 0–100 km/h to within one speed step", async () => {
  const app = await createSensorTestApp();
  await app.addSensor("obd");
  await app.launchAndConnect();

  await app.driveRun(ACCELERATION_FEED);

  const [run] = await app.listRuns();
  expect(run).toMatchObject({ status: "complete", source: "obd" });
  expect(Math.abs(run.durationMs - 5556)).toBeLessThanOrEqual(OBD_SPEED_STEP_MS);
});

test.each(["gnss", "obd"] as const)(
  "check 5: 100–0 km/h at 8 m/s² takes 3.47 s from %s bytes",
  async (deviceName) => {
    const app = await createSensorTestApp();
    await app.addSensor(deviceName);
    await selectRange(app, 100, 0);
    await app.launchAndConnect();

    await app.driveRun(addTransition(0, BRAKING_FEED));

    const [run] = await app.listRuns();
    expect(run).toMatchObject({ status: "complete", direction: "decel", source: deviceName });
    expect(Math.abs(run.durationMs - 3472)).toBeLessThanOrEqual(TOLERANCE_MS);
  },
);

test("check 8: an OBD disconnect mid-run saves an aborted run and shows a notice", async () => {
  const app = await createSensorTestApp();
  await app.addSensor("obd");
  await app.launchAndConnect();
  await app.driveRun(ACCELERATION_FEED, MID_RUN_MS);

  await applyDeviceChange(() => app.services.sensorSource.dropConnection());

  expect(screen.getByText("Run aborted: Sensor disconnected")).toBeVisible();
  expect(await app.listRuns()).toMatchObject([
    { status: "aborted", abortReason: "disconnect", source: "obd" },
  ]);
});

test("check 11: live speed follows valid $GNRMC lines and ignores a bad checksum", async () => {
  const app = await createSensorTestApp();
  await app.addSensor("gnss");
  await app.launchAndConnect();
  const startEpochMs = app.services.clock.getEpochMs();

  function formatRmcLine(offsetMs: number, knots: string) {
    const time = new Date(startEpochMs + offsetMs).toISOString().slice(11, 22).replaceAll(":", "");
    return formatSentence(`GNRMC,${time},A,4807.038,N,01131.000,E,${knots},84.4,110127,,,A,V`);
  }
  async function sendLineAndReadSpeed(line: string) {
    const { bleId } = FAKE_DEVICES.gnss;
    await applyDeviceChange(() => app.services.sensorSource.injectBytes(bleId, strToU8(line)));
    return screen.getByTestId("live-speed").props.children;
  }

  const displayedSpeeds = [
    await sendLineAndReadSpeed(formatRmcLine(1000, "27.0")),
    await sendLineAndReadSpeed(formatRmcLine(2000, "28.0").replace(",28.0,", ",98.0,")),
    await sendLineAndReadSpeed(formatRmcLine(3000, "32.4")),
  ];

  expect(displayedSpeeds).toEqual(["50", "50", "60"]);
});
