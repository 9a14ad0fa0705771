import { resolveFormatLocale, resolveLanguage } from "./languages";

test.each([
  ["zh-TW", "zh-Hant"],
  ["zh-HK", "zh-Hant"],
  ["zh-Hant-US", "zh-Hant"],
  ["zh-CN", "zh-Hans"],
  ["zh-Hans-HK", "zh-Hans"],
  ["es-MX", "es"],
  ["de-DE", "en"],
])("resolves device language %s to %s", (deviceTag, expectedLanguage) => {
  expect(resolveLanguage("system", [deviceTag])).toBe(expectedLanguage);
});

test("uses the first supported device language", () => {
  expect(resolveLanguage("system", ["de-CH", "fr-CH", "en-US"])).toBe("fr");
});

test("prefers the chosen language over the device's", () => {
  expect(resolveLanguage("ja", ["fr-FR"])).toBe("ja");
});

test("formats with the device's regional variant of the language", () => {
  expect(resolveFormatLocale("en", ["de-DE", "en-GB"])).toBe("en-GB");
});
