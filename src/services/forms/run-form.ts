import { z } from "zod";
import { parseDecimal } from "@/i18n/parse-number";
import { createOptionalTextSchema, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "./vehicle-form";

export const MAX_RUN_TEXT_LENGTHS = { name: MAX_NAME_LENGTH, note: MAX_NOTES_LENGTH };
export type RunTextField = keyof typeof MAX_RUN_TEXT_LENGTHS;

/** Parses a run's name or note. Messages are translation keys. */
export function createRunTextSchema(
  field: RunTextField,
): z.ZodType<{ text: string | null }, { text: string }> {
  return z.object({ text: createOptionalTextSchema(MAX_RUN_TEXT_LENGTHS[field]) });
}

/** Parses a typed cursor speed from `min` to `max`. Messages are translation keys. */
export function createCursorSpeedSchema({
  min,
  max,
}: {
  min: number;
  max: number;
}): z.ZodType<{ speed: number }, { speed: string }> {
  return z.object({
    speed: z
      .string()
      .transform(parseDecimal)
      .refine((speed) => speed >= min && speed <= max, "cursors.invalidSpeed"),
  });
}
