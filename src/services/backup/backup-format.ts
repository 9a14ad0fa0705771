import { z } from "zod";
import type { RunRecord } from "@/database/queries/run-records";
import type { AppSettings, RangePreset, Run, Sample, Vehicle } from "@/database/schema";
import { LANGUAGE_PREFERENCES } from "@/i18n/languages";
import { THEME_PREFERENCES } from "@/services/device/system";
import { MAX_NAME_LENGTH } from "@/services/forms/vehicle-form";
import { DIRECTIONS, getDirection, getMaxSpeed } from "@/timing/speed-range";
import {
  MAX_SMOOTHING,
  MAX_START_THRESHOLD_KMH,
  MIN_START_THRESHOLD_KMH,
} from "@/timing/timing-settings";
import {
  ABORT_REASONS,
  FIX_TYPES,
  QUALITY_FLAGS,
  RUN_STATUSES,
  SOURCE_KINDS,
} from "@/timing/types";
import { SPEED_UNITS } from "@/timing/units";

export const BACKUP_FORMAT = "splitline-backup";
export const BACKUP_VERSION = 1;

/** A 10-minute run at 100 Hz, with every number at its longest, takes about 24 million. */
export const MAX_RECORD_LENGTH = 32_000_000;

const id = z.string().min(1);
/** Always UTC with milliseconds, because the database orders these values as text. */
const timestamp = z.iso.datetime({ precision: 3 });
const rolloutFt = z.int().min(0).max(1);
const smoothing = z.int().min(0).max(MAX_SMOOTHING);
const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();

const rangeSchema = z
  .object({
    fromSpeed: z.number().min(0),
    toSpeed: z.number().min(0),
    unit: z.enum(SPEED_UNITS),
    direction: z.enum(DIRECTIONS),
  })
  .refine((range) => range.fromSpeed <= getMaxSpeed(range.unit), { path: ["fromSpeed"] })
  .refine((range) => range.toSpeed <= getMaxSpeed(range.unit), { path: ["toSpeed"] })
  .refine((range) => range.toSpeed !== range.fromSpeed, { path: ["toSpeed"] })
  .refine((range) => range.direction === getDirection(range), { path: ["direction"] });

const vehicleSchema = z.object({
  id,
  name: z.string().refine((name) => name.trim() && [...name].length <= MAX_NAME_LENGTH),
  year: z.int().positive().nullable(),
  make: optionalText,
  model: optionalText,
  externalSpecId: optionalText,
  massKg: z.number().positive().nullable(),
  notes: optionalText,
  createdAt: timestamp,
}) satisfies z.ZodType<Vehicle>;

const presetSchema = rangeSchema.safeExtend({
  id,
  label: z.string(),
}) satisfies z.ZodType<RangePreset>;

const settingsSchema = z.object({
  unit: z.enum(SPEED_UNITS),
  language: z.enum(LANGUAGE_PREFERENCES),
  theme: z.enum(THEME_PREFERENCES),
  startThresholdKmh: z.number().min(MIN_START_THRESHOLD_KMH).max(MAX_START_THRESHOLD_KMH),
  rolloutFt,
  smoothing,
  activeVehicleId: id.nullable(),
  activeRangeId: id.nullable(),
  isPhoneGpsPreferred: z.boolean(),
  isSoundEnabled: z.boolean(),
  isAutoRearmEnabled: z.boolean(),
  isSafetyNoticeAccepted: z.boolean(),
}) satisfies z.ZodType<AppSettings>;

const runSchema = rangeSchema
  .safeExtend({
    id,
    vehicleId: id,
    name: optionalText,
    note: optionalText,
    source: z.enum(SOURCE_KINDS),
    startedAt: timestamp,
    status: z.enum(RUN_STATUSES),
    abortReason: z.enum(ABORT_REASONS).nullable(),
    durationMs: z.int().min(0),
    uncertaintyMs: z.number().min(0).nullable(),
    distanceM: z.number().min(0),
    peakG: z.number().min(0),
    accuracyCm: optionalNumber,
    fixType: z.enum(FIX_TYPES).nullable(),
    qualityFlags: z.array(z.enum(QUALITY_FLAGS)),
    rolloutFt,
    smoothing,
    sampleCount: z.int(),
    sampleRateHz: z.number().min(0),
    isAccelerometerUsed: z.boolean(),
    sparkline: z.array(z.number()).min(2),
  })
  .refine((run) => (run.status === "aborted") === (run.abortReason !== null), {
    path: ["abortReason"],
  }) satisfies z.ZodType<Run>;

/** Only types are checked: samples are stored as received, implausible values included. */
const sampleSchema = z.object({
  tMs: z.int(),
  speedMps: z.number(),
  lat: optionalNumber,
  lon: optionalNumber,
  accuracyCm: optionalNumber,
  source: z.enum(SOURCE_KINDS),
  altitudeM: optionalNumber,
  verticalAccuracyCm: optionalNumber,
  headingDeg: optionalNumber,
  satelliteCount: optionalNumber,
}) satisfies z.ZodType<Sample>;

const runRecordSchema = z
  .object({
    type: z.literal("run"),
    run: runSchema,
    trace: z.array(z.object({ tMs: z.number(), speedMps: z.number() })).min(1),
    samples: z.array(sampleSchema),
  })
  .refine(({ run, samples }) => run.sampleCount === samples.length, {
    path: ["run", "sampleCount"],
  }) satisfies z.ZodType<RunRecord>;

/** The part of the header that every version keeps. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const headerSchema = signatureSchema.extend({ createdAt: timestamp });
export type BackupHeader = z.infer<typeof headerSchema>;

export const recordSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("vehicle"), vehicle: vehicleSchema }),
  z.object({ type: z.literal("preset"), preset: presetSchema }),
  z.object({ type: z.literal("settings"), settings: settingsSchema }),
  runRecordSchema,
  // recordCount is the number of records between the header and this one.
  z.object({ type: z.literal("end"), recordCount: z.int() }),
]);
export type BackupRecord = z.infer<typeof recordSchema>;
