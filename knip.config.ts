import type { KnipConfig } from "knip";

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  // dev/ is a workspace only for Metro's sake. It has no dependencies of its own.
  ignoreWorkspaces: ["dev"],
  workspaces: {
    ".": {
      entry: [
        "{app,plugins}/**/*",
        "{,dev/}*.config.js",
        "dev/index.tsx",
        "scripts/screenshots/*.ts",
        "scripts/serve-preview.ts",
        "test/support/*.js",
      ],
      project: ["**/*.{js,ts,tsx}", "!drizzle/**"],
    },
  },
} satisfies KnipConfig;
