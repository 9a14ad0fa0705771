import type { Clock } from "@/services/device/system";

export function createClock(): Clock {
  return { getEpochMs: () => Date.now(), getMonotonicMs: () => performance.now() };
}
