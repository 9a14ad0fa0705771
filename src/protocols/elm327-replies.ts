import { strFromU8 } from "fflate";

const PROMPT = ">";
/** Eight ECUs answering with headers and spaces need under 400 characters. */
const MAX_REPLY_LENGTH = 1024;

const PROGRESS_PREFIX = /^(SEARCHING\.*|BUSINIT:\.*OK)/;
const BANNER = /ELM327|STN\d|OBD/;
const RESTART_MESSAGE = /LVRESET|ERR94|ELM327/;
/** These make the whole reply unreliable, also the lines that look like data. */
const ERROR_MESSAGE = /STOPPED|ERROR|BUSBUSY|BUFFERFULL/;
const DATA_LINE = /^[\dA-F]{6,}$/;

/** Each captures the ECU's header, then the speed byte. On CAN a length byte follows the header. */
const SPEED_LINE_FORMATS = [
  /^()410D(..)(?:..)*$/, // headers off
  /^(...)0[3-7]410D(..)(?:..)*$/, // 11-bit CAN
  /^(18DA....)0[3-7]410D(..)(?:..)*$/, // 29-bit CAN
  /^(......)410D(..)(?:..)*$/, // J1850, ISO 9141 and KWP2000
];

export interface EcuSpeed {
  /** The header's hex digits, or "" when headers are off. */
  ecuAddress: string;
  speedKmh: number;
}

export interface Elm327Reply {
  isBanner: boolean;
  isRestart: boolean;
  /** Lines from ECUs, negative replies included, as upper-case hex digits. */
  dataLines: string[];
}

export interface Elm327ReplyFramer {
  /** Returns the non-empty lines of each reply that these bytes complete. */
  addBytes(bytes: Uint8Array): string[][];
}

export function createElm327ReplyFramer(): Elm327ReplyFramer {
  let pendingText = "";

  function splitLines(reply: string): string[] {
    const lines = reply.slice(-MAX_REPLY_LENGTH).split(/[\r\n]/);
    return lines.map((line) => line.trim()).filter((line) => line !== "");
  }

  function addBytes(bytes: Uint8Array): string[][] {
    const replies = (pendingText + strFromU8(bytes, true).replaceAll("\0", "")).split(PROMPT);
    pendingText = (replies.pop() ?? "").slice(-MAX_REPLY_LENGTH);
    return replies.map(splitLines);
  }

  return { addBytes };
}

/** Accepts any combination of the echo, spaces and headers settings. */
export function parseElm327Reply(lines: string[]): Elm327Reply {
  const compactLines = lines.map((line) =>
    line.replaceAll(" ", "").toUpperCase().replace(PROGRESS_PREFIX, ""),
  );
  const hasLine = (pattern: RegExp): boolean => compactLines.some((line) => pattern.test(line));
  return {
    isBanner: hasLine(BANNER),
    isRestart: hasLine(RESTART_MESSAGE),
    // The echo of a request has at most five digits, so it is not a data line.
    dataLines: hasLine(ERROR_MESSAGE) ? [] : compactLines.filter((line) => DATA_LINE.test(line)),
  };
}

export function parseEcuSpeeds({ dataLines }: Elm327Reply): EcuSpeed[] {
  return dataLines.flatMap((line) => {
    const match = SPEED_LINE_FORMATS.find((format) => format.test(line))?.exec(line);
    return match ? [{ ecuAddress: match[1], speedKmh: parseInt(match[2], 16) }] : [];
  });
}
