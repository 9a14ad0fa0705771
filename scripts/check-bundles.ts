import { exportProductionBundles } from "./support/production-bundles";
import { reportViolations } from "./support/project";

const ENTRY_PATH = "index.tsx";
const TOOLING_PATH_PATTERN = /^(dev|test|scripts)\/|^(app|src)\/.*\.test\.tsx?$/;

function findViolations(platform: string, modulePaths: string[]): string[] {
  // If the source map's path format changed, the pattern would match nothing and the check pass.
  if (!modulePaths.includes(ENTRY_PATH)) return [`The ${platform} source map lacks ${ENTRY_PATH}`];
  return modulePaths
    .filter((modulePath) => TOOLING_PATH_PATTERN.test(modulePath))
    .map((modulePath) => `The ${platform} bundle contains ${modulePath}`);
}

async function checkBundles(): Promise<void> {
  const bundles = await exportProductionBundles();
  const counts = bundles.map(
    ({ platform, modulePaths }) => `${platform}: ${modulePaths.length} modules`,
  );
  reportViolations(
    bundles.flatMap(({ platform, modulePaths }) => findViolations(platform, modulePaths)),
    `The release bundles contain no development or test module (${counts.join(", ")}).`,
  );
}

void checkBundles();
