import type { PlaywrightTestConfig } from "@playwright/test";
import { findChromium } from "./find-chromium";

/** Set PREVIEW_URL to use a running `npm run dev` instead of a fresh export. */
const PREVIEW_URL = process.env.PREVIEW_URL;
const PORT = 8790;
const baseURL = PREVIEW_URL ?? `http://127.0.0.1:${PORT}`;

/** Shared by the browser tests and the screenshot script. */
export const PREVIEW_CONFIG: PlaywrightTestConfig = {
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  workers: 2,
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 800 },
    locale: "en-IE",
    timezoneId: "Europe/Dublin",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run export:preview && npx tsx scripts/serve-preview.ts ${PORT}`,
        cwd: `${__dirname}/../..`,
        env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        url: baseURL,
        timeout: 900_000,
      },
};
