import type { SensorKind } from "./types";

/** The first match wins. SparkFun receivers advertise a product name followed by "Rover". */
const NAME_PATTERNS: [SensorKind, RegExp][] = [
  ["obd", /obd|elm ?327|v-?link|veepeak|vgate|icar|lelink/i],
  ["rtk", /rtk|sparkfun|sparkpnt|ardusimple|rover-|f9p/i],
  ["gnss", /gps|gnss|racebox|nmea|u-?blox/i],
];

/** A hint for the scan list and the probe order. Only a device's traffic confirms its kind. */
export function guessSensorKind(name: string): SensorKind | null {
  return NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}
