/** A few epochs of multi-constellation corrections. A longer backlog would only add latency. */
export const MAX_QUEUED_BYTE_COUNT = 8192;

interface CorrectionQueue {
  enqueueFrame(frame: Uint8Array): void;
  clearFrames(): void;
}

/** Writes frames one at a time, in order. When the queue is full, the oldest frames are dropped. */
export function createCorrectionQueue(
  writeFrame: (frame: Uint8Array) => Promise<void>,
): CorrectionQueue {
  const frames: Uint8Array[] = [];
  let queuedByteCount = 0;
  let isWriting = false;

  function dequeueFrame(): Uint8Array | undefined {
    const frame = frames.shift();
    queuedByteCount -= frame?.length ?? 0;
    return frame;
  }

  async function writeQueuedFrames(): Promise<void> {
    isWriting = true;
    for (let frame = dequeueFrame(); frame; frame = dequeueFrame()) {
      // The next epoch supersedes a lost frame, and the sensor connection reports a link loss.
      await writeFrame(frame).catch(() => undefined);
    }
    isWriting = false;
  }

  return {
    enqueueFrame(frame) {
      frames.push(frame);
      queuedByteCount += frame.length;
      while (queuedByteCount > MAX_QUEUED_BYTE_COUNT) dequeueFrame();
      if (!isWriting) void writeQueuedFrames();
    },
    clearFrames() {
      frames.length = 0;
      queuedByteCount = 0;
    },
  };
}
