import { expect, type Locator } from "@playwright/test";
import { test, type PreviewApp } from "../../scripts/support/preview-app";

async function openResults(app: PreviewApp) {
  await app.loadSampleData();
  await app.openRoute("/results");
  return app.page.getByTestId("run-list");
}

async function swipeLeft(row: Locator, distance: number) {
  const { mouse } = row.page();
  await row.hover();
  const box = (await row.boundingBox())!;
  const [startX, y] = [box.x + box.width - 30, box.y + box.height / 2];
  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX - distance, y, { steps: 20 });
  await mouse.up();
}

async function getLeftEdge(row: Locator) {
  return (await row.boundingBox())?.x;
}

test("a swipe deletes a run and Undo restores it", async ({ app }) => {
  const row = (await openResults(app)).getByRole("button", { name: /New intake/ });
  const restingEdge = await getLeftEdge(row);

  await swipeLeft(row, 220);
  await expect(row).toHaveCount(0);
  await app.getButton(app.t("common.undo")).click();

  await expect.poll(() => getLeftEdge(row)).toBe(restingEdge);
  await expect(app.page).toHaveURL(/\/results$/);
});

test("no remaining row inherits the offset of a deleted row", async ({ app }) => {
  const list = await openResults(app);
  const row = list.getByRole("button", { name: /New intake/ });

  await swipeLeft(row, 220);
  await expect(row).toHaveCount(0);

  for (const remainingRow of await list.getByRole("button").all()) {
    expect(await getLeftEdge(remainingRow)).toBeGreaterThan(0);
  }
});

test("a short swipe slides back without opening the run", async ({ app }) => {
  const row = (await openResults(app)).getByRole("button", { name: /New intake/ });
  const restingEdge = await getLeftEdge(row);

  await swipeLeft(row, 30);

  await expect.poll(() => getLeftEdge(row)).toBe(restingEdge);
  await expect(app.page).toHaveURL(/\/results$/);
});

test("a long press selects the run", async ({ app }) => {
  const list = await openResults(app);

  await list.getByRole("button", { name: /New intake/ }).click({ delay: 1000 });

  await expect(list.getByRole("checkbox", { name: /New intake/ })).toBeChecked();
});
