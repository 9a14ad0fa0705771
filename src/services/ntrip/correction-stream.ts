import type { NtripConfig } from "@/database/schema";
import { encodePositionUpload } from "@/protocols/ntrip-request";
import { createRtcmDecoder } from "@/protocols/rtcm";
import type { NetworkMonitor, TcpClient } from "../device/network";
import { openCasterConnection } from "./caster-connection";
import { fetchSourceTable } from "./fetch-source-table";
import type { NtripFailureCause } from "./ntrip-status";

/** Observations arrive every second, and station messages about every 10 s. */
const STALL_TIMEOUT_MS = 15_000;
const POSITION_UPLOAD_INTERVAL_MS = 5000;
/** More than the headers or keep-alive frames that an idle RTCM 3 stream can contain. */
const MIN_UNSUPPORTED_BYTE_COUNT = 1024;

export interface CorrectionStreamOptions {
  config: Omit<NtripConfig, "sensorId" | "enabled">;
  password: string;
  tcp: TcpClient;
  network: NetworkMonitor;
  /** Returns the receiver's latest GGA sentence, or null without a fix. */
  getGgaSentence(): string | null;
}

interface CorrectionStreamHandlers {
  onFrames(frames: Uint8Array[]): void;
  /** Called at most once, after the socket and timers are released. */
  onFailure(cause: NtripFailureCause): void;
}

/** Makes one connection attempt. Returns a function that closes it without calling a handler. */
export function openCorrectionStream(
  options: CorrectionStreamOptions,
  handlers: CorrectionStreamHandlers,
): () => void {
  const { config, password, tcp, network } = options;
  const { host, port, mountpoint, username } = config;
  const decoder = createRtcmDecoder();
  const abortController = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let uploadTimer: ReturnType<typeof setInterval> | undefined;
  let receivedByteCount = 0;
  let hasReceivedFrame = false;
  let hasUploadedPosition = false;

  const connection = openCasterConnection(
    tcp,
    { host, port, mountpoint, credentials: username ? { username, password } : undefined },
    {
      // A caster answers a request for an unknown or inactive mountpoint with its source table.
      onAccepted: (bodyType) =>
        bodyType === "stream" ? startStream() : failStream("unknownMountpoint"),
      onBody: decodeBody,
      onFailure: failStream,
      onEnd: () =>
        hasReceivedFrame ? failStream("disconnected") : void diagnoseEmptyStream("refused"),
    },
  );

  function startStream(): void {
    restartStallTimer();
    if (!config.isPositionUploadEnabled) return;
    uploadPosition();
    uploadTimer = setInterval(uploadPosition, POSITION_UPLOAD_INTERVAL_MS);
  }

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
  }

  function uploadPosition(): void {
    const sentence = options.getGgaSentence();
    if (sentence === null) return;
    connection.write(encodePositionUpload(sentence));
    hasUploadedPosition = true;
  }

  function decodeBody(bytes: Uint8Array): void {
    receivedByteCount += bytes.length;
    const frames = decoder.decodeChunk(bytes);
    if (frames.length === 0) return;
    hasReceivedFrame = true;
    restartStallTimer();
    handlers.onFrames(frames);
  }

  function handleStall(): void {
    if (hasReceivedFrame) failStream("stalled");
    else if (receivedByteCount >= MIN_UNSUPPORTED_BYTE_COUNT) failStream("unsupportedFormat");
    else void diagnoseEmptyStream("stalled");
  }

  /** Only the source table tells whether a mountpoint that sends nothing is waiting for a position. */
  async function diagnoseEmptyStream(observedCause: NtripFailureCause): Promise<void> {
    if (hasUploadedPosition) return failStream(observedCause);
    releaseConnection();
    const { signal } = abortController;
    const table = await fetchSourceTable({ address: { host, port }, tcp, network, signal });
    if (signal.aborted) return;

    const mountpoints = table.status === "loaded" ? table.mountpoints : [];
    const entry = mountpoints.find(({ name }) => name === mountpoint);
    if (!entry?.requiresPosition) return failStream(observedCause);
    failStream(config.isPositionUploadEnabled ? "waitingForFix" : "positionRequired");
  }

  function releaseConnection(): void {
    clearTimeout(stallTimer);
    clearInterval(uploadTimer);
    connection.close();
  }

  function failStream(cause: NtripFailureCause): void {
    releaseConnection();
    handlers.onFailure(cause);
  }

  return () => {
    abortController.abort();
    releaseConnection();
  };
}
