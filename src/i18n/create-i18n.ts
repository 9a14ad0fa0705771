// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import type { Language } from "./languages";
import { TRANSLATIONS } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    resources: {
      [language]: { translation: TRANSLATIONS[language] },
      en: { translation: TRANSLATIONS.en },
    },
    // React renders text as text; HTML escaping would show entities in names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
