import type { Database } from "@/database/client";
import { insertRunRecord } from "@/database/queries/run-records";
import { insertActiveVehicle } from "@/database/queries/vehicles";
import type { Vehicle } from "@/database/schema";
import { createRunRecord } from "@/services/create-run-record";
import { replaySamples } from "@/timing/replay-samples";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import type { SourceKind } from "@/timing/types";
import { GNSS_PROFILES } from "./simulator/gnss-sensor";
import { OBD_PROFILE } from "./simulator/obd-sensor";
import { createDriveForRange } from "./simulator/range-drive";
import { sampleAccelerometer, sampleDrive, type SensorProfile } from "./simulator/sample-drive";

interface SampleRun {
  speedsKmh: [from: number, to: number];
  source: SourceKind;
  ageHours: number;
  powerWPerKg: number;
  name?: string;
  note?: string;
  /** Cuts the recording at this time, so the engine aborts the run. */
  disconnectMs?: number;
  accuracyCm?: number;
}

const PROFILES: Record<SourceKind, SensorProfile> = {
  internal: GNSS_PROFILES.phone,
  gnss: GNSS_PROFILES.gnss25Hz,
  rtk: GNSS_PROFILES.rtk,
  obd: OBD_PROFILE,
};

type SampleVehicle = Pick<Vehicle, "name" | "year" | "make" | "model" | "massKg"> & {
  runs: SampleRun[];
};

// prettier-ignore
const SAMPLE_VEHICLES: SampleVehicle[] = [
  {
    name: "Daily", year: 2019, make: "Mazda", model: "MX-5", massKg: 1060,
    runs: [
      { speedsKmh: [0, 100], source: "internal", ageHours: 290, powerWPerKg: 85 },
      { speedsKmh: [100, 0], source: "gnss", ageHours: 121, powerWPerKg: 85 },
      { speedsKmh: [0, 100], source: "gnss", ageHours: 120, powerWPerKg: 85 },
    ],
  },
  {
    name: "Track car", year: 2023, make: "Toyota", model: "GR Supra", massKg: 1520,
    runs: [
      { speedsKmh: [0, 100], source: "obd", ageHours: 720, powerWPerKg: 92, name: "Stock" },
      { speedsKmh: [0, 100], source: "internal", ageHours: 340, powerWPerKg: 105, accuracyCm: 820 },
      { speedsKmh: [0, 100], source: "internal", ageHours: 170, powerWPerKg: 110 },
      { speedsKmh: [0, 200], source: "gnss", ageHours: 26, powerWPerKg: 165 },
      { speedsKmh: [0, 100], source: "rtk", ageHours: 25, powerWPerKg: 175, name: "Stage 1" },
      { speedsKmh: [80, 120], source: "obd", ageHours: 0.9, powerWPerKg: 150 },
      { speedsKmh: [0, 100], source: "obd", ageHours: 0.7, powerWPerKg: 150, disconnectMs: 5000 },
      { speedsKmh: [0, 100], source: "obd", ageHours: 0.6, powerWPerKg: 150, disconnectMs: 6000 },
      { speedsKmh: [100, 0], source: "rtk", ageHours: 0.4, powerWPerKg: 150 },
      { speedsKmh: [0, 100], source: "rtk", ageHours: 0.2, powerWPerKg: 125, name: "New intake", note: "Dry track, 14 °C, half a tank." },
    ],
  },
];

const MS_PER_HOUR = 3_600_000;

/** Adds two vehicles with runs that the real engine timed from simulated drives. */
export async function insertSampleData(
  database: Database,
  createId: () => string,
  nowMs: number,
): Promise<void> {
  let seed = 0;
  for (const { runs, ...details } of SAMPLE_VEHICLES) {
    const vehicleId = createId();
    const createdAt = new Date(nowMs + seed).toISOString();
    await insertActiveVehicle(database, {
      ...details,
      id: vehicleId,
      externalSpecId: null,
      notes: null,
      createdAt,
    });

    for (const {
      speedsKmh,
      source,
      ageHours,
      powerWPerKg,
      name,
      note,
      disconnectMs,
      accuracyCm,
    } of runs) {
      seed += 1;
      const range = { fromSpeed: speedsKmh[0], toSpeed: speedsKmh[1], unit: "kmh" } as const;
      const config = { ...DEFAULT_TIMING_SETTINGS, range, source };
      const fullDrive = createDriveForRange(range, { seed, performance: { powerWPerKg } });
      const drive = { ...fullDrive, durationMs: disconnectMs ?? fullDrive.durationMs };
      const samples = sampleDrive(
        drive,
        { ...PROFILES[source], ...(accuracyCm && { accuracyCm }) },
        seed,
      );
      const [result] = replaySamples(
        samples,
        config,
        source === "internal" ? sampleAccelerometer(drive, seed) : undefined,
      );
      const startedAt = new Date(nowMs - ageHours * MS_PER_HOUR).toISOString();
      const record = createRunRecord({ id: createId(), vehicleId, startedAt }, config, result);
      await insertRunRecord(database, {
        ...record,
        run: { ...record.run, name: name ?? null, note: note ?? null },
      });
    }
  }
}
