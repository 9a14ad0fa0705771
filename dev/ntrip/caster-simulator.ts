import { createNumberedFrame } from "./rtcm-frames";

export const TEST_CASTER = {
  host: "caster.example",
  port: 2101,
  username: "driver",
  password: "paddock",
  mountpoint: "CIRCUIT",
  /** Sends nothing until it receives a GGA sentence. */
  positionMountpoint: "NEAREST",
  /** Sends data that is not RTCM 3. */
  legacyMountpoint: "LEGACY",
};

export const CASTER_FAILURES = [
  "refused",
  "unauthorized",
  "baseStationDown",
  "stalled",
  "flood",
] as const;
export type CasterFailure = (typeof CASTER_FAILURES)[number];

const FLOOD_FRAME_COUNT = 500;
const MOUNTPOINTS = [
  TEST_CASTER.mountpoint,
  TEST_CASTER.positionMountpoint,
  TEST_CASTER.legacyMountpoint,
];
const AUTHORIZATION = `Authorization: Basic ${btoa(`${TEST_CASTER.username}:${TEST_CASTER.password}`)}`;

const SOURCE_TABLE_RESPONSE = [
  "SOURCETABLE 200 OK",
  "Content-Type: text/plain",
  "",
  `STR;${TEST_CASTER.mountpoint};Circuit base station;RTCM 3.2;1005(10),1077(1);2;GPS;TEST;DEU;50.33;6.94;0;0;sim;none;B;N;2400;`,
  `STR;${TEST_CASTER.positionMountpoint};Nearest base station;RTCM 3.2;1005(10),1077(1);2;GPS;TEST;DEU;50.33;6.94;1;1;sim;none;B;N;2400;`,
  `STR;${TEST_CASTER.legacyMountpoint};Code corrections;RTCM 2.3;1(1),3(10);0;GPS;TEST;DEU;50.33;6.94;0;0;sim;none;B;N;1200;`,
  "ENDSOURCETABLE\r\n",
].join("\r\n");

const STREAM_HEADERS = {
  icy: "ICY 200 OK\r\n",
  http: "HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\n\r\n",
  chunked: "HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\nTransfer-Encoding: chunked\r\n\r\n",
};

export interface CasterOptions {
  responseStyle?: keyof typeof STREAM_HEADERS;
  frameIntervalMs?: number;
}

/** The caster's end of one connection. */
interface ServerSocket {
  write(bytes: Uint8Array): void;
  close(): void;
}

interface CasterSession {
  handleData(bytes: Uint8Array): void;
  handleClose(): void;
}

export interface CasterSimulator {
  acceptConnection(socket: ServerSocket): CasterSession;
  /** A failure that rejects requests also closes the open connections. */
  setFailure(failure: CasterFailure | null): void;
  getOpenConnectionCount(): number;
  /** Returns every request and GGA sentence received so far, one entry for each write. */
  getReceivedMessages(): string[];
}

/** An NTRIP caster without a transport. */
export function createCasterSimulator(options: CasterOptions = {}): CasterSimulator {
  const { responseStyle = "icy", frameIntervalMs = 1000 } = options;
  const openSockets = new Set<ServerSocket>();
  const receivedMessages: string[] = [];
  let failure: CasterFailure | null = null;

  function acceptConnection(socket: ServerSocket): CasterSession {
    let mountpoint: string | undefined;
    let hasPosition = false;
    let frameIndex = 0;
    let frameTimer: ReturnType<typeof setInterval> | undefined;
    openSockets.add(socket);

    function writeText(text: string): void {
      socket.write(new TextEncoder().encode(text));
    }

    function writeBody(bytes: Uint8Array): void {
      if (responseStyle === "chunked") writeText(`${bytes.length.toString(16)}\r\n`);
      socket.write(bytes);
      if (responseStyle === "chunked") writeText("\r\n");
    }

    function writeEpoch(): void {
      if (failure === "stalled") return;
      if (mountpoint === TEST_CASTER.positionMountpoint && !hasPosition) return;
      if (mountpoint === TEST_CASTER.legacyMountpoint) {
        return writeBody(new Uint8Array(150).fill(0x66));
      }
      const frameCount = failure === "flood" ? FLOOD_FRAME_COUNT : 1;
      for (let index = 0; index < frameCount; index++) writeBody(createNumberedFrame(frameIndex++));
    }

    function rejectRequest(response: string): void {
      writeText(response);
      socket.close();
    }

    function handleRequest(request: string): void {
      mountpoint = /^GET \/(\S*) HTTP\/1\.0\r\n/.exec(request)?.[1];
      if (failure === "refused" || mountpoint === undefined) return socket.close();
      if (failure === "baseStationDown" || !MOUNTPOINTS.includes(mountpoint)) {
        return rejectRequest(SOURCE_TABLE_RESPONSE);
      }
      if (failure === "unauthorized" || !request.split("\r\n").includes(AUTHORIZATION)) {
        return rejectRequest("HTTP/1.0 401 Unauthorized\r\n");
      }
      writeText(STREAM_HEADERS[responseStyle]);
      writeEpoch();
      frameTimer = setInterval(writeEpoch, frameIntervalMs);
    }

    return {
      handleData(bytes) {
        const message = new TextDecoder().decode(bytes);
        receivedMessages.push(message);
        if (mountpoint === undefined) handleRequest(message);
        else hasPosition ||= /^\$..GGA,.*\r\n$/.test(message);
      },
      handleClose() {
        clearInterval(frameTimer);
        openSockets.delete(socket);
      },
    };
  }

  return {
    acceptConnection,
    setFailure(nextFailure) {
      failure = nextFailure;
      if (failure === null || failure === "stalled" || failure === "flood") return;
      openSockets.forEach((socket) => socket.close());
    },
    getOpenConnectionCount: () => openSockets.size,
    getReceivedMessages: () => [...receivedMessages],
  };
}
