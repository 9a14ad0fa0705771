import { parseArgs } from "node:util";
import { z } from "zod";
import { getMaxSpeed } from "@/timing/speed-range";
import { DEFAULT_TIMING_SETTINGS, MAX_SMOOTHING } from "@/timing/timing-settings";
import { SOURCE_KINDS, type RunConfig } from "@/timing/types";
import { SPEED_UNITS } from "@/timing/units";

const USAGE =
  "usage: replay [--from N --to N] [--unit kmh|mph] [--rollout 0|1] [--smoothing 0-5] " +
  "[--source internal|gnss|rtk|obd] [--samples] FILE...";

const numberSchema = z
  .string()
  .trim()
  .regex(/^\d+([.,]\d+)?$/, "expected a number of at least 0")
  .transform((text) => Number(text.replace(",", ".")));
const keywordSchema = z.string().trim().toLowerCase();

const optionsSchema = z.object({
  from: numberSchema.optional(),
  to: numberSchema.optional(),
  unit: keywordSchema.pipe(z.enum(SPEED_UNITS)).default("kmh"),
  source: keywordSchema.pipe(z.enum(SOURCE_KINDS)).default("gnss"),
  rollout: numberSchema.pipe(z.int().max(1)).default(DEFAULT_TIMING_SETTINGS.rolloutFt),
  smoothing: numberSchema
    .pipe(z.int().max(MAX_SMOOTHING))
    .default(DEFAULT_TIMING_SETTINGS.smoothing),
});

interface ReplayOptions {
  filePaths: string[];
  /** Null with `--samples`, which times nothing. */
  config: RunConfig | null;
}

function createConfig(options: z.infer<typeof optionsSchema>): RunConfig {
  const { from, to, unit, source, rollout, smoothing } = options;
  if (from === undefined || to === undefined) {
    throw new Error("--from and --to are required without --samples");
  }
  if (from === to) throw new Error(`--from and --to must differ, got ${from} for both`);
  if (Math.max(from, to) > getMaxSpeed(unit)) {
    throw new Error(`--from and --to must be at most ${getMaxSpeed(unit)} ${unit}`);
  }
  const range = { fromSpeed: from, toSpeed: to, unit };
  return { ...DEFAULT_TIMING_SETTINGS, range, source, rolloutFt: rollout, smoothing };
}

export function parseOptions(args: string[]): ReplayOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      from: { type: "string" },
      to: { type: "string" },
      unit: { type: "string" },
      source: { type: "string" },
      rollout: { type: "string" },
      smoothing: { type: "string" },
      samples: { type: "boolean" },
    },
  });
  if (positionals.length === 0) throw new Error(USAGE);
  const parsed = optionsSchema.safeParse(values);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    const name = path[0] as keyof typeof values;
    throw new Error(`--${name} "${values[name]}": ${message}`);
  }
  return { filePaths: positionals, config: values.samples ? null : createConfig(parsed.data) };
}
