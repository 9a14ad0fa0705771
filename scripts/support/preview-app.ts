import { expect, test as baseTest, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { createI18n } from "@/i18n/create-i18n";
import { resolveLanguage } from "@/i18n/languages";

/** The development entry in a browser page, starting as a fresh install. */
export interface PreviewApp {
  page: Page;
  /** Translates to the page's language, so a script works in every locale. */
  t: TFunction;
  /** Finds a visible button whose accessible name is `name`. */
  getButton(name: string | RegExp): Locator;
  getText(text: string | RegExp): Locator;
  /** Navigates without reloading, which would reset the simulated devices. */
  openRoute(path: string): Promise<void>;
  loadSampleData(): Promise<void>;
  /** Presses Start on Home and accepts the safety notice, which appears once. */
  startFirstRun(): Promise<void>;
  /** Saves screenshots/<project>/<name>.png once animations have finished. */
  capture(name: string, delayMs?: number): Promise<void>;
}

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, locale }, provideApp, { project }) => {
    const { t } = createI18n(resolveLanguage("system", [locale ?? "en"]));
    const getButton = (name: string | RegExp): Locator =>
      page.getByRole("button", { name, exact: true }).last();
    const getText = (text: string | RegExp): Locator =>
      page.getByText(text).filter({ visible: true }).last();
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));

    await page.goto("/", { timeout: 170_000 });
    await expect(getButton(t("home.start"))).toBeVisible();
    await page.evaluate(() => splitlineDev.store.setState({ isPanelVisible: false }));

    await provideApp({
      page,
      t,
      getButton,
      getText,
      openRoute: (path) => page.evaluate((href) => splitlineDev.router.navigate(href), path),
      async loadSampleData() {
        await page.evaluate(() => splitlineDev.loadSampleData());
        await expect(getText("Track car")).toBeVisible();
      },
      async startFirstRun() {
        await getButton(t("home.start")).click();
        await getButton(t("safety.accept")).click();
      },
      async capture(name, delayMs = 700) {
        await page.waitForTimeout(delayMs);
        await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      },
    });
    expect(pageErrors).toEqual([]);
  },
});
