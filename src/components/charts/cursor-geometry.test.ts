import {
  findNearestCursor,
  findNearestPointIndex,
  getHandlePixels,
  HANDLE_SIZE,
} from "./cursor-geometry";

describe("findNearestPointIndex", () => {
  const points = [0, 1, 2, 5].map((x) => ({ x, y: 0 }));

  test.each([
    [-3, 0],
    [0.4, 0],
    [0.6, 1],
    [2, 2],
    [3.6, 3],
    [9, 3],
  ])("snaps x = %d to index %d", (x, expectedIndex) => {
    expect(findNearestPointIndex(points, x)).toBe(expectedIndex);
  });

  test("returns the only point of a one-point series", () => {
    expect(findNearestPointIndex([{ x: 0, y: 0 }], 4)).toBe(0);
  });
});

describe("getHandlePixels", () => {
  test("centers distant handles on their cursors", () => {
    expect(getHandlePixels(50, 200)).toEqual([50, 200]);
  });

  test("separates the handles of cursors at the same position", () => {
    const [first, second] = getHandlePixels(100, 100);

    expect(second - first).toBeGreaterThan(HANDLE_SIZE);
  });

  test("keeps the order of crossed cursors", () => {
    const [first, second] = getHandlePixels(103, 100);

    expect(first - second).toBeGreaterThan(HANDLE_SIZE);
  });
});

describe("findNearestCursor", () => {
  test("gives each of two cursors at the same position one side", () => {
    expect([findNearestCursor(100, 100, 90), findNearestCursor(100, 100, 110)]).toEqual([0, 1]);
  });

  test("selects the second cursor on the left when the cursors are crossed", () => {
    expect(findNearestCursor(200, 50, 60)).toBe(1);
  });
});
