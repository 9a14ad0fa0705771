import { createBundledVehicleLookup } from "./bundled-vehicle-lookup";
import MODELS_BY_MAKE from "./models-by-make.json";

const lookup = createBundledVehicleLookup(2027);

test("suggests the 8 newest model years for an empty query", () => {
  expect(lookup.suggestYears("")).toEqual([2028, 2027, 2026, 2025, 2024, 2023, 2022, 2021]);
});

test("suggests a year from its last two digits", () => {
  expect(lookup.suggestYears("97")).toContain(1997);
});

test("suggests the first makes for an empty query", () => {
  expect(lookup.suggestMakes(" ")).toEqual(Object.keys(MODELS_BY_MAKE).slice(0, 8));
});

test.each([
  ["SKODA", "Škoda"],
  ["citroen", "Citroën"],
  ["mercedes benz", "Mercedes-Benz"],
  ["alfaromeo", "Alfa Romeo"],
  ["ＢＭＷ", "BMW"],
])("matches %j to %s", (query, make) => {
  expect(lookup.suggestMakes(query)).toEqual([make]);
});

test("ranks a prefix match before other matches", () => {
  expect(lookup.suggestModels("Nissan", "gtr")).toEqual(["GT-R", "Skyline GT-R"]);
});

test("suggests no models for an unlisted make", () => {
  expect(lookup.suggestModels("Homebuilt", "")).toEqual([]);
});

test("returns the same spec id for every spelling", () => {
  expect(lookup.findSpecId(" renault", "MEGANE RS")).toBe("renault/meganers");
  expect(lookup.findSpecId("Renault", "Mégane R.S.")).toBe("renault/meganers");
});

test("returns no spec id for a partial model name", () => {
  expect(lookup.findSpecId("Renault", "Még")).toBeNull();
});

test("gives each listed model its own spec id", () => {
  const specIds = Object.entries(MODELS_BY_MAKE).flatMap(([make, models]) =>
    models.map((model) => lookup.findSpecId(make, model)),
  );

  expect(new Set(specIds).size).toBe(specIds.length);
});
