import { execFileSync } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** Runs the Expo CLI without network access. Throws if it exits with an error. */
export function runExpoCli(cliArguments: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

export async function runInTemporaryDirectory<T>(
  task: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = await mkdtemp(path.join(tmpdir(), "splitline-"));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Prints each violation and sets a nonzero exit code, or prints `successMessage`. */
export function reportViolations(violations: string[], successMessage: string): void {
  violations.forEach((violation) => console.error(violation));
  if (violations.length > 0) process.exitCode = 1;
  else console.log(successMessage);
}
