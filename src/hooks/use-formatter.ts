import { createContext, use } from "react";
import type { Formatter } from "@/i18n/formatter";

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats numbers, units and dates in the current language and unit system. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error("useFormatter requires a FormatterContext provider");
  return formatter;
}
