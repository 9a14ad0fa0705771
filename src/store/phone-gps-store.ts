import { createStore, type StoreApi } from "zustand/vanilla";
import type { LocationAccess } from "@/services/device/location";

/** "failed": access is granted, but the system stopped the watcher. */
export type PhoneGpsStatus = LocationAccess | "failed";

export type PhoneGpsStore = StoreApi<{ status: PhoneGpsStatus }>;

export function createPhoneGpsStore(): PhoneGpsStore {
  return createStore<{ status: PhoneGpsStatus }>(() => ({ status: "undetermined" }));
}
