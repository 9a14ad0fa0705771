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

export interface SystemServices {
  getLocale(): DeviceLocale;
  /** Makes native controls, such as the keyboard and pickers, follow the app's theme. */
  applyTheme(theme: ThemePreference): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): void;
  /** Opens the location services switch, or the closest page that the platform allows. */
  openLocationSettings(): void;
}
