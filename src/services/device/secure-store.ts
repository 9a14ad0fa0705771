/** Keys may contain only letters, digits, `_`, `.` and `-`. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Does nothing if the key is absent. */
  deleteItem(key: string): Promise<void>;
}
