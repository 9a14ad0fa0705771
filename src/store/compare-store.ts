import { createStore, type StoreApi } from "zustand/vanilla";

export const MIN_COMPARED_RUN_COUNT = 2;
export const MAX_COMPARED_RUN_COUNT = 4;

/** The runs marked for comparison. The first is the baseline. */
export type CompareStore = StoreApi<{ runIds: string[] }>;

export function createCompareStore(): CompareStore {
  return createStore<{ runIds: string[] }>(() => ({ runIds: [] }));
}
