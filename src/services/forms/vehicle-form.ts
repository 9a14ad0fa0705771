import { z } from "zod";
import type { Vehicle } from "@/database/schema";
import { parseDecimal, parseGroupedDecimal } from "@/i18n/parse-number";
import { KILOGRAMS_PER_POUND } from "@/timing/units";

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 2000;
export const YEAR_LIMITS = { min: 1886, max: 2100 };
const MASS_LIMITS_KG = { min: 10, max: 60_000 };

export type MassUnit = "kg" | "lb";
export const KILOGRAMS_PER_MASS_UNIT: Record<MassUnit, number> = { kg: 1, lb: KILOGRAMS_PER_POUND };

export type VehicleDetails = Pick<Vehicle, "name" | "year" | "make" | "model" | "massKg" | "notes">;
export type VehicleFormValues = Record<
  "name" | "year" | "make" | "model" | "mass" | "notes",
  string
>;

export function getMassLimits(unit: MassUnit): { min: number; max: number } {
  const kilogramsPerUnit = KILOGRAMS_PER_MASS_UNIT[unit];
  return {
    min: Math.round(MASS_LIMITS_KG.min / kilogramsPerUnit),
    max: Math.round(MASS_LIMITS_KG.max / kilogramsPerUnit),
  };
}

/** Trims the text and converts an empty one to null. Length is counted in code points. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, "errors.textTooLong")
    .transform((text) => text || null);
}

function createOptionalNumberSchema(
  parseText: (text: string) => number,
  isValid: (value: number) => boolean,
  message: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === "" ? null : parseText(text)))
    .refine((value) => value === null || isValid(value), message);
}

/** Parses the vehicle form's fields. Messages are translation keys. */
export function createVehicleFormSchema(
  massUnit: MassUnit,
): z.ZodType<VehicleDetails, VehicleFormValues> {
  const massLimits = getMassLimits(massUnit);
  return z
    .object({
      name: createOptionalTextSchema(MAX_NAME_LENGTH).pipe(z.string("vehicle.errors.nameRequired")),
      year: createOptionalNumberSchema(
        parseDecimal,
        (year) => Number.isInteger(year) && year >= YEAR_LIMITS.min && year <= YEAR_LIMITS.max,
        "vehicle.errors.year",
      ),
      make: createOptionalTextSchema(MAX_NAME_LENGTH),
      model: createOptionalTextSchema(MAX_NAME_LENGTH),
      mass: createOptionalNumberSchema(
        parseGroupedDecimal,
        (mass) => mass >= massLimits.min && mass <= massLimits.max,
        "vehicle.errors.mass",
      ),
      notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    })
    .transform(({ mass, ...details }) => ({
      ...details,
      massKg: mass === null ? null : mass * KILOGRAMS_PER_MASS_UNIT[massUnit],
    }));
}
