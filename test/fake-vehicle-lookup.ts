import type { VehicleSpecLookup } from "@/services/vehicle-lookup/vehicle-spec-lookup";

const VEHICLES = [
  { specId: "spec-1", year: 2021, make: "Mazda", model: "MX-5" },
  { specId: "spec-2", year: 2020, make: "Porsche", model: "911 GT3" },
  { specId: "spec-3", year: 2019, make: "Porsche", model: "Taycan" },
];

function filterByPrefix<T extends string | number>(values: T[], query: string): T[] {
  const prefix = query.trim().toLowerCase();
  return [...new Set(values)].filter((value) => String(value).toLowerCase().startsWith(prefix));
}

/** A lookup with three vehicles, so tests do not depend on the bundled list. */
export function createFakeVehicleLookup(): VehicleSpecLookup {
  const getVehicles = (make: string) => VEHICLES.filter((vehicle) => vehicle.make === make);
  return {
    suggestYears: (query) =>
      filterByPrefix(
        VEHICLES.map(({ year }) => year),
        query,
      ),
    suggestMakes: (query) =>
      filterByPrefix(
        VEHICLES.map(({ make }) => make),
        query,
      ),
    suggestModels: (make, query) =>
      filterByPrefix(
        getVehicles(make).map(({ model }) => model),
        query,
      ),
    findSpecId: (make, model) =>
      getVehicles(make).find((vehicle) => vehicle.model === model)?.specId ?? null,
  };
}
