import { eq, getTableColumns } from "drizzle-orm";
import type { TracePoint } from "@/timing/types";
import type { Database } from "../client";
import { runs, runTraces, samples, type Run, type Sample } from "../schema";

/** Everything that is stored for one run. */
export interface RunRecord {
  run: Run;
  trace: TracePoint[];
  samples: Sample[];
}

/** Keeps one INSERT below SQLite's limit of 32,766 bound parameters. */
const SAMPLES_PER_INSERT = 1000;

/** Writes the run, its trace and its samples in one transaction. */
export async function insertRunRecord(database: Database, record: RunRecord): Promise<void> {
  const runId = record.run.id;
  const rows = record.samples.map((sample, sampleIndex) => ({ ...sample, runId, sampleIndex }));
  const sampleInserts = [];
  for (let offset = 0; offset < rows.length; offset += SAMPLES_PER_INSERT) {
    sampleInserts.push(
      database.insert(samples).values(rows.slice(offset, offset + SAMPLES_PER_INSERT)),
    );
  }
  await database.batch([
    database.insert(runs).values(record.run),
    database.insert(runTraces).values({ runId, points: record.trace }),
    ...sampleInserts,
  ]);
}

export async function getRunRecord(database: Database, id: string): Promise<RunRecord | null> {
  const { runId, sampleIndex, ...sampleColumns } = getTableColumns(samples);
  const [[runWithTrace], runSamples] = await database.batch([
    database
      .select({ run: runs, trace: runTraces.points })
      .from(runs)
      .innerJoin(runTraces, eq(runTraces.runId, runs.id))
      .where(eq(runs.id, id)),
    database.select(sampleColumns).from(samples).where(eq(runId, id)).orderBy(sampleIndex),
  ]);
  return runWithTrace ? { ...runWithTrace, samples: runSamples } : null;
}
