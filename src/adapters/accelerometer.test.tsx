import { Accelerometer } from "expo-sensors";
import { createAccelerometer } from "./accelerometer";

jest.mock("expo-sensors", () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const BOOT_EPOCH_MS = 1_800_000_000_000;

/** Emits 1 g on z for one second, and returns the last sample that the adapter reported. */
function getLastSample(getLatencyMs) {
  let epochMs = 0;
  const onSample = jest.fn();
  createAccelerometer({ getEpochMs: () => epochMs }).watchSamples(onSample);
  const [emitMeasurement] = Accelerometer.addListener.mock.lastCall;
  for (let uptimeMs = 0; uptimeMs <= 1000; uptimeMs += 10) {
    epochMs = BOOT_EPOCH_MS + uptimeMs + getLatencyMs(uptimeMs);
    emitMeasurement({ x: 0, y: 0, z: 1, timestamp: uptimeMs / 1000 });
  }
  return onSample.mock.lastCall[0];
}

test("converts g to m/s²", () => {
  expect(getLastSample(() => 0).zMps2).toBe(9.80665);
});

test("maps uptime to epoch time by the sample with the lowest latency", () => {
  expect(getLastSample((uptimeMs) => (uptimeMs === 200 ? 0 : 300)).timeMs).toBe(
    BOOT_EPOCH_MS + 1000,
  );
});
