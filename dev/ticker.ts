import type { Clock, Unsubscribe } from "@/services/device/system";

/** Shorter intervals are delivered in batches, which keeps the simulation cheap. */
const MIN_TIMER_DELAY_MS = 40;
/** Ticks older than this are skipped, so that resuming a suspended process does not block it. */
const MAX_BACKLOG_MS = 10_000;

/** Calls `onTick` with each tick's nominal time, so the rate holds when timers fire late. */
export function startTicker(
  clock: Clock,
  intervalMs: number,
  onTick: (epochMs: number) => void,
): Unsubscribe {
  let nextEpochMs = clock.getEpochMs() + intervalMs;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleDelivery(): void {
    const delayMs = Math.max(nextEpochMs - clock.getEpochMs(), MIN_TIMER_DELAY_MS);
    timer = setTimeout(deliverTicks, delayMs);
  }

  function deliverTicks(): void {
    const nowMs = clock.getEpochMs();
    if (nowMs - nextEpochMs > MAX_BACKLOG_MS) nextEpochMs = nowMs;
    for (; nextEpochMs <= nowMs && !isStopped; nextEpochMs += intervalMs) onTick(nextEpochMs);
    if (!isStopped) scheduleDelivery();
  }

  scheduleDelivery();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
