import { expect, type Locator, type Page } from "@playwright/test";
import { test } from "../../scripts/support/preview-app";

test.use({ hasTouch: true });

interface Point {
  x: number;
  y: number;
}

const SWIPE_STEP_COUNT = 12;
/** The bottom of the plot is about this far below a handle. */
const PLOT_HEIGHT = 150;

async function getHandleCenter(page: Page, name: string): Promise<Point> {
  const box = await page.getByTestId(`cursor-handle-${name}`).boundingBox();
  if (!box) throw new Error(`The handle of cursor ${name} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real touch input, which the page's scrolling competes for. */
async function swipe(page: Page, start: Point, offset: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const fraction = step / SWIPE_STEP_COUNT;
    const point = { x: start.x + offset.x * fraction, y: start.y + offset.y * fraction };
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

async function dragCursor(page: Page, name: string, offsetX: number): Promise<void> {
  const start = await getHandleCenter(page, name);
  await swipe(page, start, { x: offsetX, y: 0 });
  await expect.poll(() => getHandleCenter(page, name)).not.toEqual(start);
}

function getCursor(page: Page, name: string): Locator {
  return page.getByRole("slider", { name: `Cursor ${name}` });
}

async function readSpeedKmh(page: Page, name: string): Promise<number> {
  return parseFloat(await getCursor(page, name).innerText());
}

async function readTimeS(page: Page): Promise<number> {
  return parseFloat(await page.getByTestId("cursor-readout").innerText());
}

async function readHeadlineS(page: Page): Promise<number> {
  return parseFloat(await page.getByTestId("run-time").innerText());
}

test.beforeEach(async ({ app }) => {
  await app.loadSampleData();
  await app.getButton(/^New intake/).click();
  await app.getButton("Cursors").click();
  await expect(app.page.getByTestId("cursor-readout")).toBeVisible();
});

test("dragging each cursor inward by a quarter halves the time", async ({ page }) => {
  const width = (await getHandleCenter(page, "B")).x - (await getHandleCenter(page, "A")).x;

  await dragCursor(page, "A", width / 4);
  await dragCursor(page, "B", -width / 4);

  const expectedTimeS = (await readHeadlineS(page)) / 2;
  await expect
    .poll(async () => Math.abs((await readTimeS(page)) - expectedTimeS))
    .toBeLessThan(0.15);
});

test("dragging both cursors past the ends restores the headline time", async ({ page }) => {
  await dragCursor(page, "A", 60);
  await dragCursor(page, "B", -60);

  await dragCursor(page, "A", -90);
  await dragCursor(page, "B", 90);

  await expect.poll(() => readTimeS(page)).toBe(await readHeadlineS(page));
});

test("cursors on the same sample can be dragged apart", async ({ page }) => {
  await dragCursor(page, "A", 310);
  await expect.poll(() => readTimeS(page)).toBe(0);

  await dragCursor(page, "A", -100);

  await expect.poll(() => readSpeedKmh(page, "A")).toBeLessThan(90);
  expect(await readSpeedKmh(page, "B")).toBe(100);
});

test("a vertical swipe on the chart scrolls and leaves the cursors", async ({ page }) => {
  const handle = await getHandleCenter(page, "A");

  await swipe(page, { x: handle.x + 100, y: handle.y + PLOT_HEIGHT }, { x: 0, y: -PLOT_HEIGHT });

  await expect.poll(async () => (await getHandleCenter(page, "A")).y).toBeLessThan(handle.y - 50);
  expect(await readTimeS(page)).toBe(await readHeadlineS(page));
});
