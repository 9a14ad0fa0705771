import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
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

// Samples are written and read as arrays of plain values: Drizzle's mapping of each value costs
// more than the query itself. A sample column therefore cannot use a boolean or JSON mode.
const { runId: runIdColumn, sampleIndex: indexColumn, ...sampleColumns } = getTableColumns(samples);
const SAMPLE_KEYS = Object.keys(sampleColumns) as (keyof Sample)[];

function createSampleInsert(rows: unknown[][]): SQL {
  const columnNames = [runIdColumn, indexColumn, ...Object.values(sampleColumns)].map((column) =>
    sql.identifier(column.name),
  );
  const values = rows.map((row) => sql`${row}`);
  return sql`INSERT INTO ${samples} ${columnNames} VALUES ${sql.join(values, sql`, `)}`;
}

function convertRowToSample(row: unknown[]): Sample {
  const sample: Partial<Record<keyof Sample, unknown>> = {};
  SAMPLE_KEYS.forEach((key, index) => (sample[key] = row[index]));
  return sample as Sample;
}

/** Writes the run, its trace and its samples in one transaction. */
export async function insertRunRecord(database: Database, record: RunRecord): Promise<void> {
  const runId = record.run.id;
  const rows = record.samples.map((sample, sampleIndex) => [
    runId,
    sampleIndex,
    ...SAMPLE_KEYS.map((key) => sample[key]),
  ]);
  const sampleInserts = [];
  for (let offset = 0; offset < rows.length; offset += SAMPLES_PER_INSERT) {
    sampleInserts.push(
      database.run(createSampleInsert(rows.slice(offset, offset + SAMPLES_PER_INSERT))),
    );
  }
  await database.batch([
    database.insert(runs).values(record.run),
    database.insert(runTraces).values({ runId, points: record.trace }),
    ...sampleInserts,
  ]);
}

export async function getRunRecord(database: Database, id: string): Promise<RunRecord | null> {
  const [[runWithTrace], sampleRows] = await database.batch([
    database
      .select({ run: runs, trace: runTraces.points })
      .from(runs)
      .innerJoin(runTraces, eq(runTraces.runId, runs.id))
      .where(eq(runs.id, id)),
    database.values(
      database.select(sampleColumns).from(samples).where(eq(runIdColumn, id)).orderBy(indexColumn),
    ),
  ]);
  return runWithTrace ? { ...runWithTrace, samples: sampleRows.map(convertRowToSample) } : null;
}
