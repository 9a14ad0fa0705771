const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "d3-array",
  "internmap",
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
  "/node_modules/react-native-reanimated/plugin/",
  "/node_modules/@react-native/babel-preset/",
];
const MJS_TRANSFORM = { "\\.mjs$": "babel-jest" };
const SOURCE_ALIAS = { "^@/(.*)$": "<rootDir>/src/$1" };

/** `*.test.ts` files: pure modules, services on sql.js, and loopback sockets. */
const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["<rootDir>/**/*.test.ts"],
  transform: { "\\.[jt]s$": "babel-jest", ...MJS_TRANSFORM },
  transformIgnorePatterns,
  moduleNameMapper: SOURCE_ALIAS,
};

/** `*.test.tsx` files: anything that needs React Native, run once for each platform. */
function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    globalSetup: "<rootDir>/test/support/compile-styles.js",
    setupFiles: ["<rootDir>/test/support/setup.js"],
    transform: MJS_TRANSFORM,
    transformIgnorePatterns,
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/support/inject-styles.js",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      ...SOURCE_ALIAS,
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
};
