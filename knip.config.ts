import type { KnipConfig } from "knip";

export default {
  workspaces: {
    ".": {
      entry: [
        "index.tsx",
        "app/**/*.tsx",
        "plugins/*.js",
        "scripts/screenshots/*.ts",
        "scripts/serve-preview.ts",
        "test/support/*.js",
      ],
    },
    dev: { entry: ["index.tsx", "*.config.js"] },
  },
} satisfies KnipConfig;
