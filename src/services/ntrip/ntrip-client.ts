import type { Clock } from "../device/system";
import { createRetryTimer } from "../retry-timer";
import { createCorrectionQueue } from "./correction-queue";
import { openCorrectionStream, type CorrectionStreamOptions } from "./correction-stream";
import type { NtripFailureCause, NtripStatus } from "./ntrip-status";

const BACKOFF_LIMITS = { initialDelayMs: 2000, maxDelayMs: 120_000 };
/** Only a stream that lasted this long resets the backoff, so a flapping caster is not polled. */
const STABLE_STREAM_DURATION_MS = 30_000;
const MIN_STATUS_INTERVAL_MS = 500;

export interface NtripClientOptions extends CorrectionStreamOptions {
  clock: Clock;
  /** Sends one whole RTCM frame to the receiver. The next call waits for the returned promise. */
  writeCorrections(frame: Uint8Array): Promise<void>;
  onStatus(status: NtripStatus): void;
}

/** Casters ban addresses that keep repeating a request that cannot succeed. */
function isRetryable(cause: NtripFailureCause, hasStreamed: boolean): boolean {
  // A mountpoint that has streamed before exists, so its base station is only temporarily down.
  if (cause === "unknownMountpoint") return hasStreamed;
  return cause !== "unauthorized" && cause !== "positionRequired" && cause !== "unsupportedFormat";
}

/** Streams corrections to a receiver, and reconnects, until the returned function is called. */
export function startNtripClient(options: NtripClientOptions): () => void {
  const { network, clock, onStatus } = options;
  const queue = createCorrectionQueue(options.writeCorrections);
  const retryTimer = createRetryTimer(BACKOFF_LIMITS);
  let closeStream: (() => void) | undefined;
  let lastCorrectionMonotonicMs: number | null = null;
  let isOnline: boolean | null = null;
  let isStopped = false;

  function openStream(): void {
    let firstFrameMs: number | null = null;
    let lastStatusMs = -Infinity;
    closeStream = openCorrectionStream(options, {
      onFailure: handleFailure,
      onFrames(frames) {
        const nowMs = clock.getMonotonicMs();
        lastCorrectionMonotonicMs = nowMs;
        firstFrameMs ??= nowMs;
        if (nowMs - firstFrameMs >= STABLE_STREAM_DURATION_MS) retryTimer.resetDelay();
        frames.forEach(queue.enqueueFrame);

        if (nowMs - lastStatusMs < MIN_STATUS_INTERVAL_MS) return;
        lastStatusMs = nowMs;
        onStatus({ state: "streaming", lastCorrectionMonotonicMs: nowMs });
      },
    });
  }

  function handleFailure(cause: NtripFailureCause): void {
    const willRetry = isRetryable(cause, lastCorrectionMonotonicMs !== null);
    if (willRetry) retryTimer.scheduleRetry(openStream);
    else stopClient();
    onStatus({ state: "unavailable", cause, willRetry, lastCorrectionMonotonicMs });
  }

  function handleOnlineState(isNowOnline: boolean): void {
    if (isStopped || isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    cancelAttempt();
    if (isOnline) {
      retryTimer.resetDelay();
      openStream();
      onStatus({ state: "connecting" });
    } else {
      onStatus({
        state: "unavailable",
        cause: "offline",
        willRetry: true,
        lastCorrectionMonotonicMs,
      });
    }
  }

  function cancelAttempt(): void {
    retryTimer.cancelRetry();
    closeStream?.();
  }

  function stopClient(): void {
    if (isStopped) return;
    isStopped = true;
    unsubscribeNetwork();
    cancelAttempt();
    queue.clearFrames();
  }

  const unsubscribeNetwork = network.subscribe(handleOnlineState);
  void network.isOnline().then((isInitiallyOnline) => {
    // A change event that arrived in the meantime is newer than this result.
    if (isOnline === null) handleOnlineState(isInitiallyOnline);
  });
  return stopClient;
}
