const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const { configs: typescriptConfigs } = require("typescript-eslint");

const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];

const TOOLING_IMPORTS = {
  regex: "^(\\.\\./)+(dev|test|scripts)/",
  message: "Production code must not import dev/, test/ or scripts/.",
};
const ICON_BARREL_IMPORTS = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import lucide-react-native/icons/<name>: the barrel adds 2 MB to the bundle.",
};
const DEVICE_IMPORTS = {
  regex:
    "^(react-native-(ble-plx|tcp-socket|view-shot)|expo-(audio|crypto|document-picker|file-system|haptics|keep-awake|localization|location|network|secure-store|sensors|sharing|sqlite))(/|$)",
  message: "Only src/adapters/ may import device libraries. Use DeviceServices.",
};
const ADAPTER_IMPORTS = {
  regex: "(^@|\\.\\.)/adapters/",
  message: "Only entry points may import adapters. Use DeviceServices.",
};
const DATA_IMPORTS = {
  regex: "^(@/(database|store)/|drizzle-orm|@tanstack/react-query|zustand)",
  allowTypeImports: true,
  message: "Screens and components access data through src/hooks/.",
};
const IMPURE_IMPORTS = {
  regex: "^(react|expo|node:|zustand|@/(?!timing/|protocols/))",
  message: "src/timing/ and src/protocols/ are pure TypeScript.",
};
const APP_IMPORTS = [TOOLING_IMPORTS, ICON_BARREL_IMPORTS, DEVICE_IMPORTS, ADAPTER_IMPORTS];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const RESTRICTED_GLOBALS = [
  { name: "Buffer", message: HERMES_MESSAGE },
  { name: "crypto", message: HERMES_MESSAGE },
  { name: "__DEV__", message: "Development behavior belongs in dev/." },
];
const RESTRICTED_PROPERTIES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const CLOCK_MESSAGE = "Pure modules take time as a parameter.";

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "drizzle/", "test-results/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommended.at(-1)],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|wav)$"] }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "max-lines": ["error", 300],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } } },
  {
    files: ["{app,src}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", ...RESTRICTED_GLOBALS],
      "no-restricted-properties": ["error", ...RESTRICTED_PROPERTIES],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Browser behavior belongs in dev/.",
        },
      ],
    },
  },
  restrictImports(["src/**/*.{ts,tsx}"], APP_IMPORTS),
  restrictImports(["src/adapters/**/*.ts"], [TOOLING_IMPORTS]),
  restrictImports(["{app,src/components}/**/*.{ts,tsx}"], [...APP_IMPORTS, DATA_IMPORTS]),
  restrictImports(["src/{timing,protocols}/**/*.ts"], [...APP_IMPORTS, IMPURE_IMPORTS]),
  {
    files: ["src/{timing,protocols}/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...RESTRICTED_GLOBALS,
        ...["setTimeout", "setInterval", "performance"].map((name) => ({
          name,
          message: CLOCK_MESSAGE,
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...RESTRICTED_PROPERTIES,
        { object: "Date", property: "now", message: CLOCK_MESSAGE },
      ],
    },
  },
]);
