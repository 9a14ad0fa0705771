import MODELS_BY_MAKE from "./models-by-make.json";
import type { VehicleSpecLookup } from "./vehicle-spec-lookup";

const MAX_SUGGESTION_COUNT = 8;
const FIRST_YEAR = 1900;

/** Removes differences in case, accents, character width, spaces, hyphens and periods. */
function createSearchKey(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u2010-\u2015\s.-]/g, "");
}

/** Returns the prefix matches, then the other matches, in list order. */
function findMatches(names: string[], query: string): string[] {
  const queryKey = createSearchKey(query);
  const matches = names.filter((name) => createSearchKey(name).includes(queryKey));
  const rankedMatches = new Set([
    ...matches.filter((name) => createSearchKey(name).startsWith(queryKey)),
    ...matches,
  ]);
  return [...rankedMatches].slice(0, MAX_SUGGESTION_COUNT);
}

function getModels(make: string): string[] {
  const makeKey = createSearchKey(make);
  return (
    Object.entries(MODELS_BY_MAKE).find(([name]) => createSearchKey(name) === makeKey)?.[1] ?? []
  );
}

export function createBundledVehicleLookup(currentYear: number): VehicleSpecLookup {
  // A model year goes on sale during the previous calendar year.
  const lastYear = currentYear + 1;
  const years = Array.from(
    { length: lastYear - FIRST_YEAR + 1 },
    (_, index) => `${lastYear - index}`,
  );

  return {
    suggestYears: (query) => findMatches(years, query).map(Number),
    suggestMakes: (query) => findMatches(Object.keys(MODELS_BY_MAKE), query),
    suggestModels: (make, query) => findMatches(getModels(make), query),
    findSpecId(make, model) {
      const modelKey = createSearchKey(model);
      const isListed = getModels(make).some((name) => createSearchKey(name) === modelKey);
      return isListed ? `${createSearchKey(make)}/${modelKey}` : null;
    },
  };
}
