import { defineConfig } from "@playwright/test";
import { PREVIEW_CONFIG } from "../support/preview-config";

export default defineConfig({
  ...PREVIEW_CONFIG,
  testMatch: "*.screens.ts",
  outputDir: "../../test-results",
  fullyParallel: true,
  use: { ...PREVIEW_CONFIG.use, deviceScaleFactor: 2 },
  projects: [
    { name: "dark", use: { colorScheme: "dark" } },
    { name: "light", use: { colorScheme: "light" } },
    {
      name: "narrow-fr",
      use: { colorScheme: "dark", locale: "fr-FR", viewport: { width: 320, height: 568 } },
    },
    { name: "ja", use: { colorScheme: "light", locale: "ja-JP" } },
    { name: "landscape", use: { colorScheme: "dark", viewport: { width: 800, height: 370 } } },
  ],
});
