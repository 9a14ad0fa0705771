export type Unsubscribe = () => void;

export interface Clock {
  getEpochMs(): number;
  getMonotonicMs(): number;
}

export interface AppLifecycle {
  /** The transient iOS "inactive" state (Control Center, a permission prompt) is not reported. */
  subscribe(listener: (state: "active" | "background") => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
}

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
