import { expect } from "@playwright/test";
import { TEST_CASTER } from "../../dev/ntrip/caster-simulator";
import type { FakeDevice } from "../../dev/sensors/fake-devices";
import type { PreviewApp } from "../../scripts/support/preview-app";

/** Scans from the Sensors screen and pairs `device`. */
export async function pairDevice(app: PreviewApp, { name }: FakeDevice): Promise<void> {
  await app.getButton(app.t("sensors.startScan")).click();
  await app.getText(name).click();
  await expect(app.getText(app.t("sensors.pairedToast", { name }))).toBeVisible();
}

/** Fills the open NTRIP form with the simulated caster's address and login. */
export async function fillCasterForm({ page, t }: PreviewApp): Promise<void> {
  for (const field of ["host", "mountpoint", "username", "password"] as const) {
    await page.getByLabel(t(`ntrip.fields.${field}`), { exact: true }).fill(TEST_CASTER[field]);
  }
}
