import type { SpeedSample } from "@/timing/types";
import { convertToMps } from "@/timing/units";
import { parseEcuSpeeds, type Elm327Reply } from "./elm327-replies";

/** PID 0D is one unsigned byte. */
export const MAX_OBD_SPEED_KMH = 255;

const SPEED_COMMAND = "010D";
/** Echo, linefeeds and spaces off, headers on to tell ECUs apart, automatic protocol. */
const SETTING_COMMANDS = ["ATE0", "ATL0", "ATS0", "ATH1", "ATSP0"];
const RESET_TIMEOUT_MS = 3000;
const COMMAND_TIMEOUT_MS = 1500;
const PROTOCOL_SEARCH_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 2000;
const MAX_UNANSWERED_RESET_COUNT = 3;
const MAX_FAILED_POLL_COUNT = 5;
/** The suffix is one hex digit, and OBD-II allows eight ECUs. */
const MAX_RESPONSE_COUNT = 8;

/** "noData": the adapter answers but the vehicle does not, usually because the ignition is off. */
export type ObdStatus = "initializing" | "streaming" | "noData";

export interface Elm327Request {
  command: string;
  timeoutMs: number;
  /** Time to wait before sending the command. */
  delayMs?: number;
}

export interface TimedReply extends Elm327Reply {
  /** Midway between the write and the first reply byte. */
  timeMs: number;
}

export interface Elm327SessionHandlers {
  onSample(sample: SpeedSample): void;
  onStatus(status: ObdStatus): void;
}

/** Yields one request at a time and resumes with its reply, or with undefined after a timeout. */
type Exchange<Result> = Generator<Elm327Request, Result, TimedReply | undefined>;

/** Outlives a reinitialization, so that an adapter is not tried again with a suffix it rejects. */
interface AdapterFeatures {
  responseCountSuffix: "untested" | "supported" | "unsupported";
}

function* resetAdapter(delayMs: number): Exchange<boolean> {
  for (let attempt = 0; attempt < MAX_UNANSWERED_RESET_COUNT; attempt++) {
    if (yield { command: "ATZ", timeoutMs: RESET_TIMEOUT_MS, delayMs }) return true;
  }
  return false;
}

function* connectToVehicle(): Exchange<boolean> {
  // Clones answer "?" to some settings. Replies are parsed as though none took effect.
  for (const command of SETTING_COMMANDS) yield { command, timeoutMs: COMMAND_TIMEOUT_MS };
  const reply = yield { command: "0100", timeoutMs: PROTOCOL_SEARCH_TIMEOUT_MS };
  return reply !== undefined && reply.dataLines.length > 0;
}

/** Polls until the adapter needs to be initialized again, and returns the status until then. */
function* pollSpeed(
  features: AdapterFeatures,
  handlers: Elm327SessionHandlers,
): Exchange<ObdStatus> {
  let ecuAddress: string | undefined;
  let responseCount = 0;
  let failedPollCount = 0;

  while (failedPollCount < MAX_FAILED_POLL_COUNT) {
    // With the number of replies as a suffix, the adapter does not wait for further ECUs.
    const hasSuffix = responseCount > 0 && features.responseCountSuffix !== "unsupported";
    const command = hasSuffix ? `${SPEED_COMMAND}${responseCount}` : SPEED_COMMAND;
    const reply = yield { command, timeoutMs: COMMAND_TIMEOUT_MS };
    if (reply?.isRestart) return "initializing";

    const speeds = reply ? parseEcuSpeeds(reply) : [];
    // ECUs disagree slightly, so one is kept throughout. The engine has the lowest address.
    ecuAddress ??= speeds.map((speed) => speed.ecuAddress).sort()[0];
    const speed = speeds.find((candidate) => candidate.ecuAddress === ecuAddress);
    if (hasSuffix && features.responseCountSuffix === "untested") {
      features.responseCountSuffix = speed ? "supported" : "unsupported";
    }
    // After a timeout a late reply could be taken for the next one, and get the wrong time.
    if (!reply) return "initializing";

    if (speed) {
      failedPollCount = 0;
      responseCount ||= Math.min(reply.dataLines.length, MAX_RESPONSE_COUNT);
      handlers.onStatus("streaming");
      handlers.onSample({ timeMs: reply.timeMs, speedMps: convertToMps(speed.speedKmh, "kmh") });
    } else {
      failedPollCount += 1;
      // The suffix may have cut off the selected ECU's reply, so the replies are counted again.
      responseCount = 0;
    }
  }
  return "noData";
}

/** Initializes the adapter and polls vehicle speed. Returns when the adapter stops answering. */
export function* runElm327Session(handlers: Elm327SessionHandlers): Exchange<void> {
  const features: AdapterFeatures = { responseCountSuffix: "untested" };
  let status: ObdStatus = "initializing";
  while (yield* resetAdapter(status === "noData" ? RETRY_DELAY_MS : 0)) {
    status = (yield* connectToVehicle()) ? yield* pollSpeed(features, handlers) : "noData";
    handlers.onStatus(status);
  }
}
