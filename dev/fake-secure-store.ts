import type { SecureStore } from "@/services/device/secure-store";

const KEY_PATTERN = /^[\w.-]+$/;

export interface FakeSecureStore extends SecureStore {
  listKeys(): string[];
}

/** Keeps values in memory, and rejects the same keys as expo-secure-store. */
export function createFakeSecureStore(): FakeSecureStore {
  const values = new Map<string, string>();

  function validateKey(key: string): string {
    if (!KEY_PATTERN.test(key)) throw new Error(`Key "${key}" does not match ${KEY_PATTERN}`);
    return key;
  }

  return {
    getItem: async (key) => values.get(validateKey(key)) ?? null,
    setItem: async (key, value) => void values.set(validateKey(key), value),
    deleteItem: async (key) => void values.delete(validateKey(key)),
    listKeys: () => [...values.keys()],
  };
}
