import { createElm327ReplyFramer, parseElm327Reply } from "@/protocols/elm327-replies";
import { createReceiverDecoder, type ReceiverDecoder } from "@/protocols/receiver-decoder";
import type { SerialLink } from "../device/bluetooth";
import { sendObdCommand } from "./send-obd-command";

/** A receiver streams unprompted at 1 Hz or more, so this long without a frame warrants a probe. */
const LISTEN_DURATION_MS = 2500;
/** Nothing signals that notifications are active, so the first replies can be lost. */
const PROBE_INTERVAL_MS = 1000;
/** Leaves time to confirm the system's bonding prompt. */
const IDENTIFY_TIMEOUT_MS = 20_000;

export type ProbeResult =
  { protocol: "obd" } | { protocol: "gnss"; decoder: ReceiverDecoder } | { protocol: "unknown" };

interface ProtocolProbeOptions {
  link: SerialLink;
  /** Skips the listening period. The traffic still decides the result. */
  isObdExpected: boolean;
  onResult(result: ProbeResult): void;
}

export interface ProtocolProbe {
  handleData(bytes: Uint8Array): void;
  stop(): void;
}

/** Identifies a device by its traffic, since OBD adapters and receivers share service UUIDs. */
export function startProtocolProbe(options: ProtocolProbeOptions): ProtocolProbe {
  const decoder = createReceiverDecoder();
  const replyFramer = createElm327ReplyFramer();
  const timeoutTimer = setTimeout(() => finishProbe({ protocol: "unknown" }), IDENTIFY_TIMEOUT_MS);
  let probeTimer = setTimeout(sendProbe, options.isObdExpected ? 0 : LISTEN_DURATION_MS);

  function sendProbe(): void {
    probeTimer = setTimeout(sendProbe, PROBE_INTERVAL_MS);
    sendObdCommand(options.link, "ATI");
  }

  function clearTimers(): void {
    clearTimeout(timeoutTimer);
    clearTimeout(probeTimer);
  }

  function finishProbe(result: ProbeResult): void {
    clearTimers();
    options.onResult(result);
  }

  function handleData(bytes: Uint8Array): void {
    decoder.decode(bytes);
    if (decoder.getStatus()) return finishProbe({ protocol: "gnss", decoder });
    const hasBanner = replyFramer.addBytes(bytes).some((lines) => parseElm327Reply(lines).isBanner);
    if (hasBanner) finishProbe({ protocol: "obd" });
  }

  return { handleData, stop: clearTimers };
}
