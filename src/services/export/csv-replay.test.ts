import { parse } from "csv-parse/sync";
import { replaySamples } from "@/timing/replay-samples";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import type { RunConfig, SpeedSample } from "@/timing/types";
import { GNSS_PROFILES } from "../../../dev/simulator/gnss-sensor";
import { OBD_PROFILE } from "../../../dev/simulator/obd-sensor";
import { createDriveForRange } from "../../../dev/simulator/range-drive";
import { sampleDrive } from "../../../dev/simulator/sample-drive";
import { exportRecords, recordFirstRun } from "../../../test/support/file-fixtures";

const SEEDS = [1, 2, 3, 4, 5];

function parseSamples(csv: string): SpeedSample[] {
  return parse<Record<string, string>>(csv, { columns: true }).map((row) => ({
    timeMs: Number(row.t_ms),
    speedMps: Number(row.speed_mps),
    accuracyCm: row.accuracy_cm === "" ? undefined : Number(row.accuracy_cm),
  }));
}

describe.each([
  { source: "gnss", profile: GNSS_PROFILES.gnss10Hz },
  { source: "gnss", profile: GNSS_PROFILES.gnss25Hz },
  { source: "rtk", profile: GNSS_PROFILES.rtk },
  { source: "obd", profile: OBD_PROFILE },
] as const)("$source at $profile.rateHz Hz", ({ source, profile }) => {
  test.each([
    { fromSpeed: 0, toSpeed: 100, rolloutFt: 0 },
    { fromSpeed: 0, toSpeed: 100, rolloutFt: 1 },
    { fromSpeed: 80, toSpeed: 120, rolloutFt: 0 },
    { fromSpeed: 100, toSpeed: 0, rolloutFt: 0 },
  ])(
    "$fromSpeed-$toSpeed km/h with $rolloutFt ft rollout replays to the saved time within 1 ms",
    async ({ fromSpeed, toSpeed, rolloutFt }) => {
      const range = { fromSpeed, toSpeed, unit: "kmh" } as const;
      const config: RunConfig = { ...DEFAULT_TIMING_SETTINGS, range, source, rolloutFt };
      for (const seed of SEEDS) {
        const samples = sampleDrive(createDriveForRange(range, { seed }), profile, seed);
        const record = recordFirstRun(samples, config);

        const { text } = await exportRecords("csv", [record]);
        const [replayed] = replaySamples(parseSamples(text), config);

        expect(replayed.status).toBe("complete");
        expect(Math.abs(replayed.durationMs - record.run.durationMs)).toBeLessThanOrEqual(1);
      }
    },
  );
});
