import type { ReceiverDecoder } from "@/protocols/receiver-decoder";
import { splitBytes } from "@/protocols/split-bytes";
import type { SpeedSample } from "@/timing/types";
import type { SerialLink } from "../device/bluetooth";
import type { Clock } from "../device/system";
import type { ProtocolDriver } from "./protocol-driver";
import type { ProtocolStatus } from "./types";

/** After this long without bytes, the last reported fix no longer describes the receiver. */
const SILENCE_TIMEOUT_MS = 3000;

interface ReceiverDriverOptions {
  link: SerialLink;
  clock: Clock;
  /** The decoder that identified the receiver, so that no partial frame is lost. */
  decoder: ReceiverDecoder;
  onSample(sample: SpeedSample): void;
}

export function createReceiverDriver(options: ReceiverDriverOptions): ProtocolDriver {
  const { link, clock, decoder } = options;
  let lastDataMs = clock.getMonotonicMs();
  let writeQueueTail: Promise<unknown> = Promise.resolve();

  async function writeChunks(bytes: Uint8Array): Promise<void> {
    for (const chunk of splitBytes(bytes, link.getMaxWriteSize())) await link.write(chunk);
  }

  function getStatus(): ProtocolStatus {
    const status = decoder.getStatus();
    if (!status || clock.getMonotonicMs() - lastDataMs > SILENCE_TIMEOUT_MS) {
      return { protocol: "gnss", fixType: "none" };
    }
    const { ggaSentence, ...fixStatus } = status;
    return { protocol: "gnss", ...fixStatus };
  }

  return {
    handleData(bytes) {
      lastDataMs = clock.getMonotonicMs();
      for (const sample of decoder.decode(bytes)) options.onSample(sample);
    },
    getStatus,
    getGgaSentence: () => decoder.getStatus()?.ggaSentence ?? null,
    writeCorrections(bytes) {
      const result = writeQueueTail.then(() => writeChunks(bytes));
      writeQueueTail = result.catch(() => undefined);
      return result;
    },
    setConsoleListener: decoder.setConsoleListener,
    stop: () => undefined,
  };
}
