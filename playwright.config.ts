import { defineConfig } from "@playwright/test";
import { PREVIEW_CONFIG } from "./scripts/support/preview-config";

export default defineConfig({ ...PREVIEW_CONFIG, testDir: "test/browser" });
