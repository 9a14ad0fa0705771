import { createStore, type StoreApi } from "zustand/vanilla";
import type { NtripStatus } from "@/services/ntrip/ntrip-status";

/** Written only by the corrections service. */
interface NtripState {
  /** By sensor id. Absent while corrections are off, or their receiver is disconnected. */
  statuses: Partial<Record<string, NtripStatus>>;
}

export type NtripStore = StoreApi<NtripState>;

export function createNtripStore(): NtripStore {
  return createStore<NtripState>(() => ({ statuses: {} }));
}
