import { createI18n } from "./create-i18n";
import { LANGUAGES } from "./languages";
import { TRANSLATIONS } from "./translations";

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenEntries(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text) => (text?.match(/{{.*?}}/g) ?? []).sort().join();
const englishTexts = new Map(flattenEntries(TRANSLATIONS.en));

describe.each(LANGUAGES)("%s", (language) => {
  const entries = flattenEntries(TRANSLATIONS[language]);

  test("has every key, with each plural form of the language", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test("has the placeholders of the English text", () => {
    const mismatchedEntries = entries.filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(englishTexts.get(key.replace(PLURAL_SUFFIX, "_other"))),
    );

    expect(mismatchedEntries).toEqual([]);
  });

  test("has no empty text", () => {
    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  test("formats a count in its own plural form and digit grouping", () => {
    const expectedText = TRANSLATIONS[language].common.runCount_other.replace(
      "{{count, number}}",
      (12_345).toLocaleString(language),
    );

    expect(createI18n(language).t("common.runCount", { count: 12_345 })).toBe(expectedText);
  });
});
