import { arrangeHorizontalLabels } from "./axis-labels";

test("drops a label that the last one would overlap", () => {
  const ticks = [
    { pixel: 150, label: "60" },
    { pixel: 220, label: "80" },
    { pixel: 255, label: "100" },
  ];

  const labels = arrangeHorizontalLabels(ticks, "km/h", 265).map(({ label }) => label);

  expect(labels).toEqual(["60", "100 km/h"]);
});

test("moves a wide first label inside the chart", () => {
  const [{ pixel }] = arrangeHorizontalLabels([{ pixel: 38, label: "2026年12月12日" }], "", 300);

  expect(pixel).toBeGreaterThan(40);
});
