import { getLocales } from "expo-localization";
import { Appearance, AppState, Linking, Platform } from "react-native";
import type { AppLifecycle, SystemServices } from "@/services/device/system";

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active" || state === "background") listener(state);
      });
      return () => subscription.remove();
    },
  };
}

export function createSystemServices(): SystemServices {
  const openAppSettings = (): void => void Linking.openSettings();
  return {
    getLocale() {
      const locales = getLocales();
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        regionCode: locales[0].regionCode,
      };
    },
    applyTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    openAppSettings,
    openLocationSettings() {
      // iOS has no public link to its Location Services page.
      if (Platform.OS === "android")
        void Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
      else openAppSettings();
    },
  };
}
