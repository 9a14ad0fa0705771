import { cp, symlink } from "node:fs/promises";
import path from "node:path";
import { checkAndroidProject } from "./native-config/android";
import { checkIosProject } from "./native-config/ios";
import {
  PROJECT_ROOT,
  reportViolations,
  runExpoCli,
  runInTemporaryDirectory,
} from "./support/project";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"];

async function checkNativeConfig(directory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  await symlink(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );
  runExpoCli(["prebuild", "--no-install"], directory);

  reportViolations(
    [
      ...(await checkAndroidProject(path.join(directory, "android"))),
      ...(await checkIosProject(path.join(directory, "ios"))),
    ],
    "The Android and iOS configuration matches the allowlist.",
  );
}

void runInTemporaryDirectory(checkNativeConfig);
