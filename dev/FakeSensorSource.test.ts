import { createRunEngine } from "@/timing/run-engine";
import type { SpeedRange } from "@/timing/speed-range";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import type { RunResult } from "@/timing/types";
import { advanceTime, startSensorHarness } from "../test/support/sensor-harness";
import { ACCELERATION_FEED, BRAKING_FEED } from "./scenarios";
import { FAKE_DEVICES, type FakeDevice } from "./sensors/fake-devices";
import type { Drive } from "./simulator/drive";

const ACCELERATION_RANGE: SpeedRange = { fromSpeed: 0, toSpeed: 100, unit: "kmh" };
const BRAKING_RANGE: SpeedRange = { fromSpeed: 100, toSpeed: 0, unit: "kmh" };

/** Times a drive from the device's bytes, through the production decoders and run engine. */
async function timeDrive(device: FakeDevice, drive: Drive, range: SpeedRange): Promise<RunResult> {
  const { vehicle, pairDevice, getConnection } = await startSensorHarness();
  const { speedSource } = getConnection(await pairDevice(device));
  vehicle.startDrive(drive);
  const engine = createRunEngine({ ...DEFAULT_TIMING_SETTINGS, range, source: speedSource.kind });
  speedSource.subscribe({ onSample: engine.addSample, onDisconnect: jest.fn() });

  await advanceTime(drive.durationMs);

  const state = engine.getState();
  if (state.phase !== "finished") throw new Error(`Run phase: ${state.phase}`);
  return state.result;
}

describe.each([
  { ...FAKE_DEVICES.gnss, toleranceMs: 20 },
  { ...FAKE_DEVICES.rtk, toleranceMs: 20 },
  { ...FAKE_DEVICES.raceBox, toleranceMs: 20 },
  // OBD reports whole km/h, and one step lasts 56 ms at 5 m/s².
  { ...FAKE_DEVICES.obd, toleranceMs: 56 },
])("$name, within $toleranceMs ms,", ({ toleranceMs, ...device }) => {
  test("times 0 to 100 km/h at 5 m/s² as 5.56 s", async () => {
    const result = await timeDrive(device, ACCELERATION_FEED, ACCELERATION_RANGE);

    expect(Math.abs(result.durationMs - 5556)).toBeLessThanOrEqual(toleranceMs);
  });

  test("times 100 to 0 km/h at 8 m/s² as 3.47 s", async () => {
    const result = await timeDrive(device, BRAKING_FEED, BRAKING_RANGE);

    expect(Math.abs(result.durationMs - 3472)).toBeLessThanOrEqual(toleranceMs);
  });
});

test.each([
  { ...FAKE_DEVICES.gnss, rateHz: 10 },
  { ...FAKE_DEVICES.rtk, rateHz: 20 },
  { ...FAKE_DEVICES.raceBox, rateHz: 25 },
])("$name keeps $rateHz Hz when its timer fires late", async ({ rateHz, ...device }) => {
  const { pairDevice, recordSamples } = await startSensorHarness();
  const { samples } = recordSamples(await pairDevice(device));

  jest.setSystemTime(Date.now() + 800);
  await advanceTime(200);

  expect(samples).toHaveLength(rateHz);
});
