const LINE_FEED = 0x0a;
/** Limit on the status line plus headers, and on the framing between two HTTP chunks. */
const MAX_TEXT_LENGTH = 8192;

export type NtripRejection = "unauthorized" | "unknownMountpoint" | "refused";
type BodyType = "stream" | "sourceTable";

export type NtripResponseEvent =
  | { type: "accepted"; bodyType: BodyType }
  | { type: "rejected"; cause: NtripRejection }
  | { type: "body"; bytes: Uint8Array }
  /** The last HTTP chunk arrived, or the chunk framing is invalid. */
  | { type: "end" };

export interface NtripResponseDecoder {
  /** No event follows "rejected" or "end". Body events are views of `chunk`. */
  decodeChunk(chunk: Uint8Array): NtripResponseEvent[];
}

type HeadersState = { name: "headers"; bodyType: BodyType; isChunked: boolean };
type LineState = { name: "statusLine" } | HeadersState | { name: "chunkSize" };
type State =
  | LineState
  | { name: "chunkData"; remainingLength: number }
  | { name: "body" }
  | { name: "finished" };

interface Transition {
  state: State;
  event?: NtripResponseEvent;
}

const END_OF_BODY: Transition = { state: { name: "finished" }, event: { type: "end" } };

function rejectResponse(cause: NtripRejection): Transition {
  return { state: { name: "finished" }, event: { type: "rejected", cause } };
}

function parseStatusLine(line: string): Transition {
  const [, protocol, statusCode] = /^(icy|sourcetable|http\/1\.\d) +(\d{3})\b/.exec(line) ?? [];
  if (statusCode === "401" || statusCode === "403" || line.includes("bad password")) {
    return rejectResponse("unauthorized");
  }
  if (statusCode === "404") return rejectResponse("unknownMountpoint");
  if (statusCode !== "200") return rejectResponse("refused");

  // Binary data can follow "ICY 200 OK" directly. The RTCM decoder skips any headers after it.
  if (protocol === "icy") {
    return { state: { name: "body" }, event: { type: "accepted", bodyType: "stream" } };
  }
  const bodyType = protocol === "sourcetable" ? "sourceTable" : "stream";
  return { state: { name: "headers", bodyType, isChunked: false } };
}

function parseHeaderLine(line: string, state: HeadersState): Transition {
  if (line === "") {
    return {
      state: { name: state.isChunked ? "chunkSize" : "body" },
      event: { type: "accepted", bodyType: state.bodyType },
    };
  }
  if (/^transfer-encoding:.*chunked/.test(line)) return { state: { ...state, isChunked: true } };
  if (/^content-type:.*sourcetable/.test(line)) {
    return { state: { ...state, bodyType: "sourceTable" } };
  }
  if (/^content-type:.*html/.test(line) && state.bodyType === "stream") {
    return rejectResponse("refused");
  }
  return { state };
}

function parseChunkSizeLine(line: string): Transition {
  // The CR LF that terminates the previous chunk's data reads as an empty line.
  if (line === "") return { state: { name: "chunkSize" } };
  const hexSize = /^([0-9a-f]{1,8}) *(;|$)/.exec(line)?.[1];
  const remainingLength = hexSize ? parseInt(hexSize, 16) : 0;
  return remainingLength > 0 ? { state: { name: "chunkData", remainingLength } } : END_OF_BODY;
}

function parseLine(text: string, state: LineState): Transition {
  const line = text.trim().toLowerCase();
  if (state.name === "statusLine") return parseStatusLine(line);
  return state.name === "headers" ? parseHeaderLine(line, state) : parseChunkSizeLine(line);
}

/** Decodes ICY, SOURCETABLE and HTTP responses, and removes chunked transfer framing. */
export function createNtripResponseDecoder(): NtripResponseDecoder {
  let state: State = { name: "statusLine" };
  let line = "";
  let textLength = 0;

  function readTextByte(byte: number, lineState: LineState): Transition {
    textLength += 1;
    if (textLength > MAX_TEXT_LENGTH) {
      return lineState.name === "chunkSize" ? END_OF_BODY : rejectResponse("refused");
    }
    if (byte !== LINE_FEED) {
      line += String.fromCharCode(byte);
      return { state: lineState };
    }
    const transition = parseLine(line, lineState);
    line = "";
    return transition;
  }

  return {
    decodeChunk(chunk) {
      const events: NtripResponseEvent[] = [];
      let offset = 0;
      while (offset < chunk.length && state.name !== "finished") {
        if (state.name === "body") {
          events.push({ type: "body", bytes: chunk.subarray(offset) });
          offset = chunk.length;
        } else if (state.name === "chunkData") {
          const bytes: Uint8Array = chunk.subarray(offset, offset + state.remainingLength);
          events.push({ type: "body", bytes });
          offset += bytes.length;
          textLength = 0;
          state.remainingLength -= bytes.length;
          if (state.remainingLength === 0) state = { name: "chunkSize" };
        } else {
          const transition = readTextByte(chunk[offset], state);
          if (transition.event) events.push(transition.event);
          state = transition.state;
          offset += 1;
        }
      }
      return events;
    },
  };
}
