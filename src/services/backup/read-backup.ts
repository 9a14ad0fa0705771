import type { z } from "zod";
import type { PickedDocument } from "@/services/device/files";
import { FileTaskError, type FileTaskOptions } from "@/services/export/file-task";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  headerSchema,
  MAX_RECORD_LENGTH,
  recordSchema,
  signatureSchema,
  type BackupHeader,
  type BackupRecord,
} from "./backup-format";
import { createLineReader, type Line, type LineReader } from "./line-reader";

export type BackupFileFailure =
  | { cause: "readFailed" }
  | { cause: "foreign" }
  | { cause: "newerVersion"; version: number; supportedVersion: number }
  | { cause: "truncated"; lineNumber: number }
  | { cause: "oversizedRecord"; lineNumber: number; limitMegabytes: number }
  /** `field` is a path such as "vehicle.name", or null when the whole line is at fault. */
  | { cause: "invalidRecord"; lineNumber: number; field: string | null };

export type DataRecord = Exclude<BackupRecord, { type: "end" }>;

/** Rejects a large foreign file without line breaks after its first chunk. */
const MAX_HEADER_LENGTH = 10_000;
const HEADER_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

function createFileError(failure: BackupFileFailure): Error {
  return new FileTaskError(failure);
}

export function createInvalidRecordError(lineNumber: number, field: string | null): Error {
  return createFileError({ cause: "invalidRecord", lineNumber, field });
}

/** Returns undefined for malformed JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function parseLine<T>(reader: LineReader, line: Line, schema: z.ZodType<T>): Promise<T> {
  const { lineNumber, text } = line;
  if (text.length > MAX_RECORD_LENGTH) {
    const limitMegabytes = MAX_RECORD_LENGTH / 1e6;
    throw createFileError({ cause: "oversizedRecord", lineNumber, limitMegabytes });
  }
  const value = parseJson(text);
  if (value === undefined && (await reader.readLine(0)) === null) {
    throw createFileError({ cause: "truncated", lineNumber });
  }
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createInvalidRecordError(lineNumber, result.error.issues[0].path.join(".") || null);
}

async function readHeaderLine(reader: LineReader): Promise<Line> {
  const line = await reader.readLine(MAX_HEADER_LENGTH);
  if (!line || line.text.length > MAX_HEADER_LENGTH) throw createFileError({ cause: "foreign" });

  const version = signatureSchema.safeParse(parseJson(line.text)).data?.version;
  if (version === undefined && !line.text.startsWith(HEADER_PREFIX)) {
    throw createFileError({ cause: "foreign" });
  }
  if (version !== undefined && version > BACKUP_VERSION) {
    throw createFileError({ cause: "newerVersion", version, supportedVersion: BACKUP_VERSION });
  }
  return line;
}

/**
 * Passes each record to `onRecord`, one at a time, after validating its fields. Throws a
 * `FileTaskError` with a `BackupFileFailure` at the first fault.
 */
export async function readBackup(
  document: PickedDocument,
  options: FileTaskOptions,
  onRecord: (record: DataRecord, lineNumber: number) => void | Promise<void>,
): Promise<{ header: BackupHeader; endLineNumber: number }> {
  const reader = createLineReader(document, options);
  const headerLine = await readHeaderLine(reader);
  const header = await parseLine(reader, headerLine, headerSchema);

  let { lineNumber } = headerLine;
  for (let recordCount = 0; ; recordCount++) {
    const line = await reader.readLine(MAX_RECORD_LENGTH);
    if (!line) throw createFileError({ cause: "truncated", lineNumber });
    lineNumber = line.lineNumber;

    const record = await parseLine(reader, line, recordSchema);
    if (record.type !== "end") {
      await onRecord(record, lineNumber);
      continue;
    }
    if (recordCount < record.recordCount) throw createFileError({ cause: "truncated", lineNumber });
    if (recordCount > record.recordCount) throw createInvalidRecordError(lineNumber, "recordCount");
    const extraLine = await reader.readLine(0);
    if (extraLine) throw createInvalidRecordError(extraLine.lineNumber, null);
    return { header, endLineNumber: lineNumber };
  }
}
