const DAY_MS = 86_400_000;

/** Secondary messages may come at 1 Hz, and one of them may be lost. */
const MAX_MESSAGE_AGE_MS = 2500;

export function getTimeOfDayMs(hours: number, minutes: number, seconds: number): number {
  return Math.round(((hours * 60 + minutes) * 60 + seconds) * 1000);
}

/** Returns `toMs − fromMs` for two UTC times of day, taking the shorter way across midnight. */
export function subtractTimesOfDay(toMs: number, fromMs: number): number {
  const differenceMs = toMs - fromMs;
  return differenceMs - Math.round(differenceMs / DAY_MS) * DAY_MS;
}

/** Whether a message stamped `messageTimeMs` still describes the epoch at `epochTimeMs`. */
export function isMessageRecent(messageTimeMs: number, epochTimeMs: number): boolean {
  return Math.abs(subtractTimesOfDay(epochTimeMs, messageTimeMs)) <= MAX_MESSAGE_AGE_MS;
}
