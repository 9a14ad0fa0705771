import type { KnipConfig } from "knip";

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    ".": {
      entry: [
        "{app,plugins}/**/*",
        "*.config.js",
        "scripts/screenshots/*.ts",
        "scripts/serve-preview.ts",
        "test/support/*.js",
      ],
      ignoreDependencies: [
        // babel.config.js names these two as strings.
        "babel-plugin-inline-import",
        "babel-preset-expo",
        // These come with jest and nativewind, whose versions they must match.
        "babel-jest",
        "react-native-css-interop",
        // knip assumes that an Expo app uses over-the-air updates.
        "expo-updates",
      ],
    },
    dev: {
      // knip does not follow imports from the tests and benchmarks into this workspace.
      entry: [
        "*.config.js",
        "files/{fake-view-capture,memory-file-service}.ts",
        "simulator/true-duration.ts",
      ],
      ignoreDependencies: ["expo-updates"],
    },
  },
} satisfies KnipConfig;
