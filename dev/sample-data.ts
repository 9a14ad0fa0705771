import type { Database } from "@/database/client";
import { insertRunRecord } from "@/database/queries/run-records";
import { getSettings } from "@/database/queries/settings";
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

const RANGE_SPEEDS = {
  standard: { kmh: [0, 100], mph: [0, 60] },
  long: { kmh: [0, 200], mph: [0, 120] },
  rolling: { kmh: [80, 120], mph: [50, 70] },
  braking: { kmh: [100, 0], mph: [60, 0] },
};

interface SampleRun {
  rangeName: keyof typeof RANGE_SPEEDS;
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
      { rangeName: "standard", source: "internal", ageHours: 290, powerWPerKg: 85 },
      { rangeName: "braking", source: "gnss", ageHours: 121, powerWPerKg: 85 },
      { rangeName: "standard", source: "gnss", ageHours: 120, powerWPerKg: 85 },
    ],
  },
  {
    name: "Track car", year: 2023, make: "Toyota", model: "GR Supra", massKg: 1520,
    runs: [
      { rangeName: "standard", source: "obd", ageHours: 720, powerWPerKg: 92, name: "Stock" },
      { rangeName: "standard", source: "internal", ageHours: 340, powerWPerKg: 105, accuracyCm: 820 },
      { rangeName: "standard", source: "internal", ageHours: 170, powerWPerKg: 110 },
      { rangeName: "long", source: "gnss", ageHours: 26, powerWPerKg: 165 },
      { rangeName: "standard", source: "rtk", ageHours: 25, powerWPerKg: 175, name: "Stage 1" },
      { rangeName: "rolling", source: "obd", ageHours: 0.9, powerWPerKg: 150 },
      { rangeName: "standard", source: "obd", ageHours: 0.7, powerWPerKg: 150, disconnectMs: 5000 },
      { rangeName: "standard", source: "obd", ageHours: 0.6, powerWPerKg: 150, disconnectMs: 6000 },
      { rangeName: "braking", source: "rtk", ageHours: 0.4, powerWPerKg: 150 },
      { rangeName: "standard", source: "rtk", ageHours: 0.2, powerWPerKg: 125, name: "New intake", note: "Dry track, 14 °C, half a tank." },
    ],
  },
];

const MS_PER_HOUR = 3_600_000;

/** Adds two vehicles with simulated runs in the current unit, timed by the real engine. */
export async function insertSampleData(
  database: Database,
  createId: () => string,
  nowMs: number,
): Promise<void> {
  const { unit } = await getSettings(database);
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
      rangeName,
      source,
      ageHours,
      powerWPerKg,
      name,
      note,
      disconnectMs,
      accuracyCm,
    } of runs) {
      seed += 1;
      const [fromSpeed, toSpeed] = RANGE_SPEEDS[rangeName][unit];
      const range = { fromSpeed, toSpeed, unit };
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
