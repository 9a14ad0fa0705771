import { parseOptions } from "./replay/options";
import { replayFile } from "./replay/replay-file";

try {
  const { filePaths, config } = parseOptions(process.argv.slice(2));
  for (const filePath of filePaths) {
    for (const record of replayFile(filePath, config)) console.log(JSON.stringify(record));
  }
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`replay: ${message.replaceAll(/\s*\n\s*/g, " ")}`);
  process.exitCode = 1;
}
