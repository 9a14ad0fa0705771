import { strFromU8, strToU8 } from "fflate";
import { MAX_OBD_SPEED_KMH } from "@/protocols/elm327-session";
import { convertFromMps } from "@/timing/units";
import { createObdSensor } from "../simulator/obd-sensor";
import type { StartFakePeripheral } from "./fake-peripheral";

const BANNER = "ELM327 v1.5";
const NOISE_SEED = 1;
const REPLY_DELAY_MS = 60;
/** Without a response-count suffix the adapter also waits for further ECUs. */
const UNCOUNTED_REPLY_DELAY_MS = 140;
const RESET_DELAY_MS = 500;
const PROTOCOL_SEARCH_DELAY_MS = 600;
const DEFAULT_SETTINGS = { hasEcho: true, hasSpaces: true, hasHeaders: false };

const SETTING_CHANGES: Partial<Record<string, Partial<typeof DEFAULT_SETTINGS>>> = {
  ATE0: { hasEcho: false },
  ATS0: { hasSpaces: false },
  ATH1: { hasHeaders: true },
  ATL0: {},
  ATSP0: {},
};

function formatHexByte(value: number): string {
  return value.toString(16).toUpperCase().padStart(2, "0");
}

/** An ELM327 on a CAN vehicle with one ECU. */
export const startFakeObdAdapter: StartFakePeripheral = (vehicle, sendBytes) => {
  const readNoisySpeedKmh = createObdSensor(vehicle, NOISE_SEED);
  let settings = DEFAULT_SETTINGS;
  let inputText = "";
  let replyTimer: ReturnType<typeof setTimeout> | undefined;

  function readSpeedKmh(timeMs: number): number {
    if (vehicle.isNoiseEnabled) return readNoisySpeedKmh(timeMs);
    const speedKmh = convertFromMps(vehicle.getSpeedMps(timeMs), "kmh");
    return Math.min(MAX_OBD_SPEED_KMH, Math.round(speedKmh));
  }

  function formatFrame(dataBytes: number[]): string {
    const header = settings.hasHeaders ? ["7E8", formatHexByte(dataBytes.length)] : [];
    return [...header, ...dataBytes.map(formatHexByte)].join(settings.hasSpaces ? " " : "");
  }

  function scheduleReply(command: string, delayMs: number, createReply: () => string): void {
    const echo = settings.hasEcho ? `${command}\r` : "";
    replyTimer = setTimeout(() => {
      replyTimer = undefined;
      sendBytes(strToU8(`${echo}${createReply()}\r\r>`, true));
    }, delayMs);
  }

  function answerSpeedRequest(command: string): void {
    const delayMs = command === "010D" ? UNCOUNTED_REPLY_DELAY_MS : REPLY_DELAY_MS;
    const measuredAtMs = vehicle.clock.getEpochMs() + delayMs / 2;
    scheduleReply(command, delayMs, () =>
      vehicle.isIgnitionOn() ? formatFrame([0x41, 0x0d, readSpeedKmh(measuredAtMs)]) : "NO DATA",
    );
  }

  function searchProtocol(): string {
    const supportedPids = formatFrame([0x41, 0x00, 0xbe, 0x3f, 0xa8, 0x13]);
    return `SEARCHING...\r${vehicle.isIgnitionOn() ? supportedPids : "UNABLE TO CONNECT"}`;
  }

  function executeCommand(command: string): void {
    if (replyTimer !== undefined) {
      clearTimeout(replyTimer);
      scheduleReply("", REPLY_DELAY_MS, () => "STOPPED");
    } else if (command === "ATZ") {
      scheduleReply(command, RESET_DELAY_MS, () => `\r${BANNER}`);
      settings = DEFAULT_SETTINGS;
    } else if (command === "ATI") {
      scheduleReply(command, REPLY_DELAY_MS, () => BANNER);
    } else if (command === "0100") {
      scheduleReply(command, PROTOCOL_SEARCH_DELAY_MS, searchProtocol);
    } else if (command.startsWith("010D")) {
      answerSpeedRequest(command);
    } else {
      const changes = SETTING_CHANGES[command];
      scheduleReply(command, REPLY_DELAY_MS, () => (changes ? "OK" : "?"));
      settings = { ...settings, ...changes };
    }
  }

  return {
    handleWrite(bytes) {
      const commands = (inputText + strFromU8(bytes, true)).split("\r");
      inputText = commands.pop() ?? "";
      commands.forEach(executeCommand);
    },
    stop: () => clearTimeout(replyTimer),
  };
};
