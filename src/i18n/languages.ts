export const LANGUAGES = ["en", "ja", "zh-Hans", "zh-Hant", "es", "fr", "it"] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

const TRADITIONAL_CHINESE_SUBTAGS = ["hant", "tw", "hk", "mo"];

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.toLowerCase().split("-");
  if (languageCode !== "zh") return LANGUAGES.find((language) => language === languageCode);
  // The script subtag precedes the region subtag, so zh-Hans-HK is Simplified.
  return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0]) ? "zh-Hant" : "zh-Hans";
}

export function resolveLanguage(preference: LanguagePreference, deviceTags: string[]): Language {
  if (preference !== "system") return preference;
  return deviceTags.map(matchLanguage).find(Boolean) ?? "en";
}

/** Prefers the device's regional variant of `language`, so en-GB gets its own dates and times. */
export function resolveFormatLocale(language: Language, deviceTags: string[]): string {
  return deviceTags.find((languageTag) => matchLanguage(languageTag) === language) ?? language;
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ja: "日本語",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  es: "Español",
  fr: "Français",
  it: "Italiano",
};
