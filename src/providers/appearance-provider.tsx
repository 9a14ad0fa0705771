import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import type { AppSettings } from "@/database/schema";
import { useDeviceServices } from "@/hooks/use-device-services";
import { FormatterContext } from "@/hooks/use-formatter";
import { createI18n } from "@/i18n/create-i18n";
import { createFormatter } from "@/i18n/formatter";
import { resolveFormatLocale, resolveLanguage } from "@/i18n/languages";
import { ThemeScope } from "@/theme/theme-scope";
import { COLORS, type ColorScheme } from "@/theme/tokens";

function createNavigationTheme(scheme: ColorScheme): typeof DefaultTheme {
  const theme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return { ...theme, colors: { ...theme.colors, background: COLORS[scheme].canvas } };
}

const NAVIGATION_THEMES = {
  dark: createNavigationTheme("dark"),
  light: createNavigationTheme("light"),
};

interface AppearanceProviderProps extends Partial<
  Pick<AppSettings, "theme" | "language" | "unit">
> {
  children: ReactNode;
}

/** Provides the theme, translations and formatter. Without settings it follows the system. */
export function AppearanceProvider({
  theme = "system",
  language: languagePreference = "system",
  unit = "kmh",
  children,
}: AppearanceProviderProps): ReactNode {
  const { system, clock } = useDeviceServices();
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = theme === "system" ? systemScheme : theme;

  const { languageTags } = system.getLocale();
  const language = resolveLanguage(languagePreference, languageTags);
  const locale = resolveFormatLocale(language, languageTags);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter({ locale, unit, t: i18n.t, getEpochMs: clock.getEpochMs }),
    [locale, unit, i18n, clock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <ThemeScope scheme={scheme} className="flex-1">
            {children}
          </ThemeScope>
        </ThemeProvider>
      </FormatterContext>
    </I18nextProvider>
  );
}
