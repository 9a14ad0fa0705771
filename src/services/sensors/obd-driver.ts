import type { ConsoleListener } from "@/protocols/console-line";
import { createElm327ReplyFramer, parseElm327Reply } from "@/protocols/elm327-replies";
import {
  runElm327Session,
  type Elm327Request,
  type ObdStatus,
  type TimedReply,
} from "@/protocols/elm327-session";
import type { SpeedSample } from "@/timing/types";
import type { SerialLink } from "../device/bluetooth";
import type { Clock } from "../device/system";
import type { ProtocolDriver } from "./protocol-driver";
import { sendObdCommand } from "./send-obd-command";

interface ObdDriverOptions {
  link: SerialLink;
  clock: Clock;
  onSample(sample: SpeedSample): void;
  /** The adapter did not answer repeated resets. */
  onUnresponsive(): void;
}

/** Runs the ELM327 session over a link, with one command in flight. */
export function startObdDriver(options: ObdDriverOptions): ProtocolDriver {
  const { link, clock, onSample } = options;
  const framer = createElm327ReplyFramer();
  const session = runElm327Session({ onSample, onStatus: (status) => (obdStatus = status) });
  let obdStatus: ObdStatus = "initializing";
  let pendingCommand: { sentAtMs: number; firstByteAtMs?: number } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let consoleListener: ConsoleListener | undefined;
  let isStopped = false;

  function sendRequest({ command, timeoutMs }: Elm327Request): void {
    consoleListener?.({ kind: "sent", text: command });
    pendingCommand = { sentAtMs: clock.getMonotonicMs() };
    timer = setTimeout(() => resumeSession(undefined), timeoutMs);
    sendObdCommand(link, command);
  }

  function resumeSession(reply: TimedReply | undefined): void {
    clearTimeout(timer);
    pendingCommand = undefined;
    const { done, value: request } = session.next(reply);
    // A sample listener can close the connection.
    if (isStopped) return;
    if (done) options.onUnresponsive();
    else if (request.delayMs) timer = setTimeout(() => sendRequest(request), request.delayMs);
    else sendRequest(request);
  }

  function handleData(bytes: Uint8Array): void {
    const replies = framer.addBytes(bytes);
    const lines = replies.flat();
    lines.forEach((text) => consoleListener?.({ kind: "received", text }));
    if (!pendingCommand) return;
    // A stray NUL after the previous prompt is not the start of this reply.
    if (bytes.every((byte) => byte === 0)) return;
    pendingCommand.firstByteAtMs ??= clock.getMonotonicMs();
    if (replies.length === 0) return;
    const timeMs = (pendingCommand.sentAtMs + pendingCommand.firstByteAtMs) / 2;
    resumeSession({ ...parseElm327Reply(lines), timeMs });
  }

  resumeSession(undefined);

  return {
    handleData,
    getStatus: () => ({ protocol: "obd", obdStatus }),
    getGgaSentence: () => null,
    writeCorrections: () => Promise.reject(new Error("An OBD adapter accepts no RTCM bytes.")),
    setConsoleListener(listener) {
      consoleListener = listener;
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
