import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { LANGUAGE_PREFERENCES } from "@/i18n/languages";
import { THEME_PREFERENCES } from "@/services/device/system";
import { DIRECTIONS } from "@/timing/speed-range";
import {
  ABORT_REASONS,
  FIX_TYPES,
  RUN_STATUSES,
  SOURCE_KINDS,
  type QualityFlag,
  type TracePoint,
} from "@/timing/types";
import { SPEED_UNITS } from "@/timing/units";

const CASCADE = { onDelete: "cascade" } as const;
const SET_NULL = { onDelete: "set null" } as const;
const BOOLEAN = { mode: "boolean" } as const;
const JSON_TEXT = { mode: "json" } as const;

const rangeColumns = {
  fromSpeed: real("from_speed").notNull(),
  toSpeed: real("to_speed").notNull(),
  unit: text("unit", { enum: SPEED_UNITS }).notNull(),
};

export const vehicles = sqliteTable("vehicles", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  year: integer("year"),
  make: text("make"),
  model: text("model"),
  externalSpecId: text("external_spec_id"),
  massKg: real("mass_kg"),
  notes: text("notes"),
  createdAt: text("created_at").notNull(),
});

export const rangePresets = sqliteTable("range_presets", {
  id: text("id").primaryKey(),
  ...rangeColumns,
  direction: text("direction", { enum: DIRECTIONS }).notNull(),
  label: text("label").notNull(),
});

export const sensors = sqliteTable("sensors", {
  id: text("id").primaryKey(),
  bleId: text("ble_id").notNull().unique(),
  name: text("name").notNull(),
  kind: text("kind", { enum: ["obd", "gnss", "rtk"] }).notNull(),
  preferred: integer("preferred", BOOLEAN).notNull(),
  lastConnectedAt: text("last_connected_at"),
});

/** The password is in the secure store, keyed by sensor id. */
export const ntripConfigs = sqliteTable("ntrip_configs", {
  sensorId: text("sensor_id")
    .primaryKey()
    .references(() => sensors.id, CASCADE),
  host: text("host").notNull(),
  port: integer("port").notNull(),
  mountpoint: text("mountpoint").notNull(),
  username: text("username"),
  enabled: integer("enabled", BOOLEAN).notNull(),
  isPositionUploadEnabled: integer("is_position_upload_enabled", BOOLEAN).notNull().default(false),
});

export const runs = sqliteTable(
  "runs",
  {
    id: text("id").primaryKey(),
    vehicleId: text("vehicle_id")
      .notNull()
      .references(() => vehicles.id, CASCADE),
    name: text("name"),
    note: text("note"),
    ...rangeColumns,
    direction: text("direction", { enum: DIRECTIONS }).notNull(),
    source: text("source", { enum: SOURCE_KINDS }).notNull(),
    startedAt: text("started_at").notNull(),
    status: text("status", { enum: RUN_STATUSES }).notNull(),
    abortReason: text("abort_reason", { enum: ABORT_REASONS }),
    durationMs: integer("duration_ms").notNull(),
    uncertaintyMs: integer("uncertainty_ms"),
    distanceM: real("distance_m").notNull(),
    peakG: real("peak_g").notNull(),
    accuracyCm: real("accuracy_cm"),
    fixType: text("fix_type", { enum: FIX_TYPES }),
    qualityFlags: text("quality_flags", JSON_TEXT).$type<QualityFlag[]>().notNull(),
    rolloutFt: integer("rollout_ft").notNull(),
    smoothing: integer("smoothing").notNull(),
    sampleCount: integer("sample_count").notNull(),
    sampleRateHz: real("sample_rate_hz").notNull(),
    isAccelerometerUsed: integer("is_accelerometer_used", BOOLEAN).notNull(),
    /** 24 speeds in m/s at equal time steps, so list rows load no samples. */
    sparkline: text("sparkline", JSON_TEXT).$type<number[]>().notNull(),
  },
  (run) => {
    const range = [run.fromSpeed, run.toSpeed, run.unit] as const;
    const newestFirst = [run.startedAt, run.id] as const;
    return [
      index("runs_by_date").on(...newestFirst),
      index("runs_by_vehicle").on(run.vehicleId, ...newestFirst),
      index("runs_by_range").on(...range, ...newestFirst),
      index("runs_by_vehicle_and_range").on(run.vehicleId, ...range, ...newestFirst),
      index("runs_by_duration").on(
        run.vehicleId,
        ...range,
        run.rolloutFt,
        run.status,
        run.durationMs,
        run.startedAt,
      ),
    ];
  },
);

/**
 * Run count and best run for each vehicle, range and rollout, so that no screen scans `runs`.
 * Triggers on `runs` maintain this table (drizzle/0001_run_group_triggers.sql): never write to it.
 */
export const runGroups = sqliteTable(
  "run_groups",
  {
    vehicleId: text("vehicle_id").notNull(),
    ...rangeColumns,
    rolloutFt: integer("rollout_ft").notNull(),
    runCount: integer("run_count").notNull(),
    bestRunId: text("best_run_id"),
  },
  (group) => [
    primaryKey({
      columns: [group.vehicleId, group.fromSpeed, group.toSpeed, group.unit, group.rolloutFt],
    }),
    index("run_groups_by_best_run").on(group.bestRunId),
  ],
);

const runIdColumn = {
  runId: text("run_id")
    .notNull()
    .references(() => runs.id, CASCADE),
};

export const runTraces = sqliteTable(
  "run_traces",
  { ...runIdColumn, points: text("points", JSON_TEXT).$type<TracePoint[]>().notNull() },
  (trace) => [primaryKey({ columns: [trace.runId] })],
);

export const samples = sqliteTable(
  "samples",
  {
    ...runIdColumn,
    /** Order of arrival. `tMs` is not unique, because invalid samples are stored too. */
    sampleIndex: integer("sample_index").notNull(),
    tMs: integer("t_ms").notNull(),
    speedMps: real("speed_mps").notNull(),
    lat: real("lat"),
    lon: real("lon"),
    accuracyCm: real("accuracy_cm"),
    source: text("source", { enum: SOURCE_KINDS }).notNull(),
    altitudeM: real("altitude_m"),
    verticalAccuracyCm: real("vertical_accuracy_cm"),
    headingDeg: real("heading_deg"),
    satelliteCount: integer("satellite_count"),
  },
  (sample) => [primaryKey({ columns: [sample.runId, sample.sampleIndex] })],
);

/** Has exactly one row, created on first launch. */
export const appSettings = sqliteTable("app_settings", {
  id: integer("id").primaryKey(),
  unit: text("unit", { enum: SPEED_UNITS }).notNull(),
  language: text("language", { enum: LANGUAGE_PREFERENCES }).notNull(),
  theme: text("theme", { enum: THEME_PREFERENCES }).notNull(),
  startThresholdKmh: real("start_threshold_kmh").notNull(),
  rolloutFt: integer("rollout_ft").notNull(),
  smoothing: integer("smoothing").notNull(),
  activeVehicleId: text("active_vehicle_id").references(() => vehicles.id, SET_NULL),
  activeRangeId: text("active_range_id").references(() => rangePresets.id, SET_NULL),
  isPhoneGpsPreferred: integer("is_phone_gps_preferred", BOOLEAN).notNull(),
  isSoundEnabled: integer("is_sound_enabled", BOOLEAN).notNull(),
  isAutoRearmEnabled: integer("is_auto_rearm_enabled", BOOLEAN).notNull(),
  isSafetyNoticeAccepted: integer("is_safety_notice_accepted", BOOLEAN).notNull(),
});

export type Vehicle = typeof vehicles.$inferSelect;
export type RangePreset = typeof rangePresets.$inferSelect;
export type Sensor = typeof sensors.$inferSelect;
export type NtripConfig = typeof ntripConfigs.$inferSelect;
export type Run = typeof runs.$inferSelect;
export type Sample = Omit<typeof samples.$inferSelect, "runId" | "sampleIndex">;
export type AppSettings = Omit<typeof appSettings.$inferSelect, "id">;
