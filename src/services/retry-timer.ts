interface BackoffLimits {
  initialDelayMs: number;
  maxDelayMs: number;
}

interface RetryTimer {
  /** Calls `retry` after the current delay, and doubles the delay for the next call. */
  scheduleRetry(retry: () => void): void;
  cancelRetry(): void;
  resetDelay(): void;
}

/** A timer with exponential backoff. */
export function createRetryTimer({ initialDelayMs, maxDelayMs }: BackoffLimits): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = initialDelayMs;
  return {
    scheduleRetry(retry) {
      timer = setTimeout(retry, delayMs);
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    },
    cancelRetry: () => clearTimeout(timer),
    resetDelay() {
      delayMs = initialDelayMs;
    },
  };
}
