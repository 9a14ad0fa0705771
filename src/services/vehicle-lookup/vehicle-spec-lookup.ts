export interface VehicleSpecLookup {
  suggestYears(query: string): number[];
  suggestMakes(query: string): string[];
  suggestModels(make: string, query: string): string[];
  /** Returns null for a make or model that the lookup does not list. */
  findSpecId(make: string, model: string): string | null;
}
