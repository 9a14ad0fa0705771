import { formatSamplesCsv, formatSummaryCsv, type SummaryEntry } from "./csv";
import type { ExportedRun, RunWriter } from "./exported-run";
import { createEntryNamer } from "./file-names";
import { createGpxWriter } from "./gpx";
import { createJsonWriter } from "./json";
import type { AppendContent } from "./share-file";
import { formatVbo } from "./vbo";
import { createZipWriter } from "./zip";

export const EXPORT_FORMATS = ["csv", "json", "gpx", "vbo"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface FileFormat {
  /** The end of the file name, with its extension. */
  suffix: string;
  mimeType: string;
  createWriter(append: AppendContent): RunWriter | Promise<RunWriter>;
}

function createSingleRunWriter(
  append: AppendContent,
  formatRun: (exportedRun: ExportedRun) => string,
): RunWriter {
  return {
    writeRun: (exportedRun) => append(formatRun(exportedRun)),
    finish: async () => undefined,
  };
}

function createCsvArchiveWriter(append: AppendContent): RunWriter {
  const zip = createZipWriter(append);
  const createEntryName = createEntryNamer("csv");
  const summaryEntries: SummaryEntry[] = [];
  return {
    writeRun({ run, vehicle, samples }) {
      const fileName = createEntryName({ ...run, vehicleName: vehicle.name });
      summaryEntries.push({ fileName, vehicleName: vehicle.name, run });
      return zip.addEntry(fileName, formatSamplesCsv(samples));
    },
    async finish() {
      await zip.addEntry("summary.csv", formatSummaryCsv(summaryEntries));
      await zip.finish();
    },
  };
}

function createVboArchiveWriter(append: AppendContent): RunWriter {
  const zip = createZipWriter(append);
  const createEntryName = createEntryNamer("vbo");
  return {
    writeRun(exportedRun) {
      const { run, vehicle } = exportedRun;
      const fileName = createEntryName({ ...run, vehicleName: vehicle.name });
      return zip.addEntry(fileName, formatVbo(exportedRun));
    },
    finish: zip.finish,
  };
}

const SINGLE_RUN_FORMATS: Record<ExportFormat, FileFormat> = {
  csv: {
    suffix: ".csv",
    mimeType: "text/csv",
    createWriter: (append) =>
      createSingleRunWriter(append, ({ samples }) => formatSamplesCsv(samples)),
  },
  json: { suffix: ".json", mimeType: "application/json", createWriter: createJsonWriter },
  gpx: { suffix: ".gpx", mimeType: "application/gpx+xml", createWriter: createGpxWriter },
  vbo: {
    suffix: ".vbo",
    // With text/plain, Android share targets expect a message or append ".txt".
    mimeType: "application/octet-stream",
    createWriter: (append) => createSingleRunWriter(append, formatVbo),
  },
};

/** A CSV or VBO file holds one run, and the share sheet takes one file. */
const MULTIPLE_RUN_FORMATS: Record<ExportFormat, FileFormat> = {
  ...SINGLE_RUN_FORMATS,
  csv: { suffix: "_csv.zip", mimeType: "application/zip", createWriter: createCsvArchiveWriter },
  vbo: { suffix: "_vbo.zip", mimeType: "application/zip", createWriter: createVboArchiveWriter },
};

export function getFileFormat(format: ExportFormat, runCount: number): FileFormat {
  return (runCount === 1 ? SINGLE_RUN_FORMATS : MULTIPLE_RUN_FORMATS)[format];
}
