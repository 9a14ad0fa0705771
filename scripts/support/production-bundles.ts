import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { PROJECT_ROOT, runExpoCli, runInTemporaryDirectory } from "./project";

const PLATFORMS = ["ios", "android"];

interface Bundle {
  platform: string;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
}

async function readBundle(outputDirectory: string, platform: string): Promise<Bundle> {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".map"));
  if (!sourceMapName) throw new Error(`No source map in ${bundleDirectory}`);
  const sourceMap = await readFile(path.join(bundleDirectory, sourceMapName), "utf8");
  const { sources }: { sources: string[] } = JSON.parse(sourceMap);
  return { platform, modulePaths: sources.map((source) => source.replace(/^\//, "")) };
}

/** Exports the release bundles to a temporary directory and lists the modules in each. */
export function exportProductionBundles(): Promise<Bundle[]> {
  return runInTemporaryDirectory((outputDirectory) => {
    // The Hermes compiler for Linux exists only as an x64 binary.
    const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
    runExpoCli(
      [
        "export",
        ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
        ...["--output-dir", outputDirectory, "--source-maps"],
        ...(canCompileBytecode ? [] : ["--no-bytecode"]),
      ],
      PROJECT_ROOT,
    );
    return Promise.all(PLATFORMS.map((platform) => readBundle(outputDirectory, platform)));
  });
}
