import type { RunWriter } from "./exported-run";
import type { AppendContent } from "./share-file";

const JSON_EXPORT_VERSION = 1;

export async function createJsonWriter(append: AppendContent): Promise<RunWriter> {
  await append(`{"format":"splitline-export","version":${JSON_EXPORT_VERSION},"runs":[`);
  let separator = "\n";
  return {
    async writeRun({ run, vehicle, trace, samples }) {
      await append(separator + JSON.stringify({ run, vehicle, trace, samples }));
      separator = ",\n";
    },
    finish: () => append("\n]}\n"),
  };
}
