import { z } from "zod";
import { parseDecimal } from "@/i18n/parse-number";
import { getMaxSpeed } from "@/timing/speed-range";
import { SPEED_UNITS } from "@/timing/units";

const SPEED_FIELDS = ["fromSpeed", "toSpeed"] as const;

/** Speeds are kept to two decimals, which is how they are shown. */
const speedSchema = z.string().transform((text) => Math.round(parseDecimal(text) * 100) / 100);

/** Parses the Range picker's fields to a `SpeedRange`. Messages are translation keys. */
export const rangeFormSchema = z
  .object({ fromSpeed: speedSchema, toSpeed: speedSchema, unit: z.enum(SPEED_UNITS) })
  .superRefine((range, context) => {
    for (const field of SPEED_FIELDS) {
      if (Number.isNaN(range[field])) {
        context.addIssue({ code: "custom", path: [field], message: "range.errors.notNumber" });
      } else if (range[field] < 0 || range[field] > getMaxSpeed(range.unit)) {
        context.addIssue({ code: "custom", path: [field], message: "range.errors.outOfBounds" });
      }
    }
    if (range.fromSpeed === range.toSpeed) {
      context.addIssue({ code: "custom", path: ["toSpeed"], message: "range.errors.equalSpeeds" });
    }
  });

export type RangeFormValues = z.input<typeof rangeFormSchema>;
