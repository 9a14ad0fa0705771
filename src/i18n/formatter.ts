import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { TFunction } from "i18next";
import type { SpeedRange } from "@/timing/speed-range";
import {
  CENTIMETERS_PER_INCH,
  convertFromMps,
  METERS_PER_FOOT,
  type SpeedUnit,
} from "@/timing/units";

/** A formatted value and its unit, separate so that they can be styled differently. */
export interface Quantity {
  value: string;
  unit?: string;
}

export interface Formatter {
  formatNumber(value: number, fractionDigits?: number): string;
  /** Always has a sign, unless the value rounds to zero. */
  formatSignedNumber(value: number, fractionDigits: number): string;
  /** Up to two fraction digits and no grouping, as a user would type the value. */
  formatInput(value: number): string;
  formatQuantity(quantity: Quantity): string;
  formatRange(range: SpeedRange): string;
  /** Seconds without the unit, such as "± 0.04". */
  formatUncertainty(uncertaintyMs: number): string;
  formatTime(isoDate: string): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(isoDate: string): string;
  formatDayAndTime(isoDate: string): string;
  formatFullDate(isoDate: string): string;
  getDuration(durationMs: number): Quantity;
  getDurationDelta(deltaMs: number): Quantity;
  getSpeed(speedMps: number, speedUnit?: SpeedUnit): Quantity;
  getDistance(distanceM: number): Quantity;
  getAccuracy(accuracyCm: number): Quantity;
  getGForce(g: number): Quantity;
  getRate(rateHz: number): Quantity;
}

interface FormatterOptions {
  locale: string;
  /** Also selects metric or imperial distance and accuracy. */
  unit: SpeedUnit;
  t: TFunction;
  getEpochMs(): number;
}

export const MISSING_VALUE = "–";

/** Times are shown in hundredths of a second. */
const TIME_RESOLUTION_MS = 10;
const MINUS_SIGN = "\u2212";
const NO_BREAK_SPACE = "\u00A0";

/** Subtract rounded times, so that a delta equals the difference of the times on screen. */
export function roundDurationMs(durationMs: number): number {
  return Math.round(durationMs / TIME_RESOLUTION_MS) * TIME_RESOLUTION_MS;
}

/** Rounds up to the displayed resolution, so that an interval is never understated or zero. */
export function roundUpUncertaintyMs(uncertaintyMs: number): number {
  return Math.max(1, Math.ceil(uncertaintyMs / TIME_RESOLUTION_MS)) * TIME_RESOLUTION_MS;
}

export function createFormatter({ locale, unit, t, getEpochMs }: FormatterOptions): Formatter {
  const isMetric = unit === "kmh";
  const fixedFormats = [0, 1, 2, 3].map(
    (digits) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const inputFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit" });
  const dayFormat = new Intl.DateTimeFormat(locale, { month: "short", day: "numeric" });
  const fullDateFormat = new Intl.DateTimeFormat(locale, {
    year: "numeric",
    month: "short",
    day: "numeric",
  });

  function formatWithSign(value: number, fractionDigits: number, positiveSign: string): string {
    const roundedValue = Math.round(Math.abs(value) * 10 ** fractionDigits) / 10 ** fractionDigits;
    const magnitude = fixedFormats[fractionDigits].format(roundedValue);
    if (roundedValue === 0) return magnitude;
    return (value < 0 ? MINUS_SIGN : positiveSign) + magnitude;
  }
  const formatNumber = (value: number, fractionDigits = 0): string =>
    formatWithSign(value, fractionDigits, "");
  const formatSignedNumber = (value: number, fractionDigits: number): string =>
    formatWithSign(value, fractionDigits, "+");
  const formatInput = (value: number): string => inputFormat.format(value);
  const formatTime = (isoDate: string): string => timeFormat.format(new Date(isoDate));

  function formatDay(isoDate: string): string {
    const [date, today] = [new Date(isoDate), new Date(getEpochMs())];
    const ageDays = differenceInCalendarDays(today, date);
    if (ageDays === 0) return t("common.today");
    if (ageDays === 1) return t("common.yesterday");
    return (date.getFullYear() === today.getFullYear() ? dayFormat : fullDateFormat).format(date);
  }

  return {
    formatNumber,
    formatSignedNumber,
    formatInput,
    formatTime,
    formatDay,
    formatQuantity: ({ value, unit: symbol }) => (symbol ? value + NO_BREAK_SPACE + symbol : value),
    formatRange: (range) =>
      `${formatInput(range.fromSpeed)}–${formatInput(range.toSpeed)} ${t(`units.${range.unit}`)}`,
    formatUncertainty: (uncertaintyMs) =>
      `±${NO_BREAK_SPACE}${formatNumber(roundUpUncertaintyMs(uncertaintyMs) / 1000, 2)}`,
    formatDayAndTime: (isoDate) =>
      t("common.dayAndTime", { day: formatDay(isoDate), time: formatTime(isoDate) }),
    formatFullDate: (isoDate) => fullDateFormat.format(new Date(isoDate)),
    getDuration: (durationMs) => ({
      value: formatNumber(roundDurationMs(durationMs) / 1000, 2),
      unit: t("units.seconds"),
    }),
    getDurationDelta: (deltaMs) => ({
      value: formatSignedNumber(deltaMs / 1000, 2),
      unit: t("units.seconds"),
    }),
    getSpeed: (speedMps, speedUnit = unit) => ({
      value: formatNumber(convertFromMps(speedMps, speedUnit)),
      unit: t(`units.${speedUnit}`),
    }),
    getDistance(distanceM) {
      const distance = isMetric ? distanceM : distanceM / METERS_PER_FOOT;
      return {
        value: formatNumber(distance, distance < 1000 ? 1 : 0),
        unit: t(isMetric ? "units.meters" : "units.feet"),
      };
    },
    getAccuracy(accuracyCm) {
      const accuracy = isMetric ? accuracyCm : accuracyCm / CENTIMETERS_PER_INCH;
      return {
        value: formatNumber(accuracy, accuracy < 1 ? 1 : 0),
        unit: t(isMetric ? "units.centimeters" : "units.inches"),
      };
    },
    getGForce: (g) => ({ value: formatNumber(g, 2), unit: t("units.g") }),
    getRate: (rateHz) => ({
      value: formatNumber(rateHz, rateHz < 0.95 ? 1 : 0),
      unit: t("units.hertz"),
    }),
  };
}
