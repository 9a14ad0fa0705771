/** NFKC turns full-width digits and punctuation into ASCII. Japanese keyboards type "。" for a point. */
function normalizeDigits(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[。、]/g, ".")
    .trim();
}

/** Parses a typed number with a decimal point or comma. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  const normalizedText = normalizeDigits(text).replace(",", ".");
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/**
 * Like `parseDecimal`, for values that are never given to three decimals, such as a vehicle's mass:
 * a separator before exactly three digits groups thousands, so "1,450" and "1.450" are both 1450.
 */
export function parseGroupedDecimal(text: string): number {
  return parseDecimal(normalizeDigits(text).replace(/(\d)[.,\s'’](?=\d{3}(?!\d))/g, "$1"));
}
