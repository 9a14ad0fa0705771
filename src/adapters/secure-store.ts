import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import type { SecureStore } from "@/services/device/secure-store";

// iOS does not restore an entry of this keychain class to another device.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createSecureStore(): SecureStore {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    deleteItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}
