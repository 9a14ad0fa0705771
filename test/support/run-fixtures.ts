import { randomUUID } from "node:crypto";
import type { RunRecord } from "@/database/queries/run-records";
import type { Run, Vehicle } from "@/database/schema";
import { createRunRecord } from "@/services/create-run-record";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import { convertToMps, STANDARD_GRAVITY_MPS2 } from "@/timing/units";

export function createVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: randomUUID(),
    name: "Track car",
    year: null,
    make: null,
    model: null,
    externalSpecId: null,
    massKg: null,
    notes: null,
    createdAt: "2027-01-01T09:00:00.000Z",
    ...overrides,
  };
}

/** Returns a complete 10 Hz run at constant acceleration: 0-100 km/h in 5556 ms by default. */
export function createLinearRunRecord(overrides: Partial<Run> & { vehicleId: string }): RunRecord {
  const { fromSpeed = 0, toSpeed = 100, unit = "kmh", durationMs = 5556 } = overrides;
  const [fromMps, toMps] = [convertToMps(fromSpeed, unit), convertToMps(toSpeed, unit)];
  const accelerationMps2 = ((toMps - fromMps) * 1000) / durationMs;
  const timesMs = Array.from({ length: Math.ceil(durationMs / 100) }, (_, index) => index * 100);
  const trace = [...timesMs, durationMs].map((tMs) => ({
    tMs,
    speedMps: fromMps + ((toMps - fromMps) * tMs) / durationMs,
  }));
  const record = createRunRecord(
    { id: randomUUID(), vehicleId: overrides.vehicleId, startedAt: "2027-01-10T14:32:00.000Z" },
    {
      ...DEFAULT_TIMING_SETTINGS,
      range: { fromSpeed, toSpeed, unit },
      source: overrides.source ?? "gnss",
    },
    {
      status: "complete",
      abortReason: null,
      startTimeMs: 0,
      durationMs,
      distanceM: (((fromMps + toMps) / 2) * durationMs) / 1000,
      peakG: Math.abs(accelerationMps2) / STANDARD_GRAVITY_MPS2,
      uncertaintyMs: 40,
      qualityFlags: [],
      rolloutFt: 0,
      accuracyCm: 150,
      fixType: "3d",
      sampleRateHz: 10,
      isAccelerometerUsed: false,
      trace,
      samples: trace.map(({ tMs, speedMps }, index) => ({
        timeMs: tMs,
        speedMps,
        lat: 48.1173 + index * 1e-5,
        lon: 11.5167,
        accuracyCm: 150,
      })),
    },
  );
  return { ...record, run: { ...record.run, ...overrides } };
}
