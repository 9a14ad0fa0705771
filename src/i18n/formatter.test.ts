import { createI18n } from "./create-i18n";
import { createFormatter } from "./formatter";

const NOW = new Date(2027, 0, 11, 0, 30);

function createTestFormatter({ locale = "en", unit = "kmh" } = {}) {
  return createFormatter({ locale, unit, t: createI18n("en").t, getEpochMs: () => NOW.getTime() });
}

test.each([
  [5555, "5.56"],
  [1005, "1.01"],
  [0, "0.00"],
])("rounds %d ms to %s s", (durationMs, expectedValue) => {
  expect(createTestFormatter().getDuration(durationMs).value).toBe(expectedValue);
});

test("uses the locale's decimal separator", () => {
  expect(createTestFormatter({ locale: "fr-FR" }).getDuration(5560).value).toBe("5,56");
});

test.each([
  [250, "+0.25"],
  [-480, "−0.48"],
  [-2, "0.00"],
])("formats a delta of %d ms as %s", (deltaMs, expectedValue) => {
  expect(createTestFormatter().getDurationDelta(deltaMs).value).toBe(expectedValue);
});

test.each([
  [31, "±\u00A00.04"],
  [0, "±\u00A00.01"],
])("rounds an uncertainty of %d ms up to %s", (uncertaintyMs, expectedText) => {
  expect(createTestFormatter().formatUncertainty(uncertaintyMs)).toBe(expectedText);
});

test("gives distance in feet with imperial units", () => {
  expect(createTestFormatter({ unit: "mph" }).getDistance(30.48)).toEqual({
    value: "100.0",
    unit: "ft",
  });
});

test("gives accuracy in inches with imperial units", () => {
  expect(createTestFormatter({ unit: "mph" }).getAccuracy(2)).toEqual({ value: "0.8", unit: "in" });
});

test("counts days by the calendar, not by 24 hours", () => {
  expect(createTestFormatter().formatDay(new Date(2027, 0, 10, 23, 50).toISOString())).toBe(
    "Yesterday",
  );
});

test("includes the year in a date from another year", () => {
  expect(createTestFormatter().formatDay(new Date(2026, 11, 28).toISOString())).toBe(
    "Dec 28, 2026",
  );
});
