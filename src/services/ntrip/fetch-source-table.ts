import {
  parseSourceTable,
  SOURCE_TABLE_TERMINATOR,
  type Mountpoint,
} from "@/protocols/ntrip-source-table";
import type { NetworkMonitor, TcpAddress, TcpClient } from "../device/network";
import { openCasterConnection } from "./caster-connection";

const DOWNLOAD_TIMEOUT_MS = 30_000;
/** About 10,000 mountpoints at 200 bytes each. */
const MAX_TABLE_BYTE_COUNT = 2 * 1024 * 1024;

export type SourceTableFailure =
  "offline" | "unreachable" | "refused" | "unauthorized" | "stalled" | "tooLarge" | "cancelled";

export type SourceTableResult =
  { status: "loaded"; mountpoints: Mountpoint[] } | { status: "failed"; cause: SourceTableFailure };

interface SourceTableOptions {
  address: TcpAddress;
  tcp: TcpClient;
  network: NetworkMonitor;
  signal?: AbortSignal;
}

function downloadSourceTable(options: SourceTableOptions): Promise<SourceTableResult> {
  const { address, tcp, signal } = options;
  return new Promise((resolve) => {
    const textDecoder = new TextDecoder();
    let text = "";
    let byteCount = 0;

    const timer = setTimeout(() => failDownload("stalled"), DOWNLOAD_TIMEOUT_MS);
    const connection = openCasterConnection(
      tcp,
      { host: address.host, port: address.port, mountpoint: "" },
      {
        onAccepted: () => undefined,
        onBody: appendBody,
        onFailure: (cause) => failDownload(cause === "unknownMountpoint" ? "refused" : cause),
        onEnd: completeDownload,
      },
    );
    signal?.addEventListener("abort", cancelDownload);

    function appendBody(bytes: Uint8Array): void {
      byteCount += bytes.length;
      if (byteCount > MAX_TABLE_BYTE_COUNT) return failDownload("tooLarge");
      const searchStart = text.length - SOURCE_TABLE_TERMINATOR.length;
      text += textDecoder.decode(bytes, { stream: true });
      if (text.includes(SOURCE_TABLE_TERMINATOR, searchStart)) completeDownload();
    }

    function completeDownload(): void {
      const mountpoints = parseSourceTable(text);
      const isSourceTable = mountpoints.length > 0 || text.includes(SOURCE_TABLE_TERMINATOR);
      if (isSourceTable) finishDownload({ status: "loaded", mountpoints });
      else failDownload("refused");
    }

    function cancelDownload(): void {
      failDownload("cancelled");
    }

    function failDownload(cause: SourceTableFailure): void {
      finishDownload({ status: "failed", cause });
    }

    function finishDownload(result: SourceTableResult): void {
      clearTimeout(timer);
      signal?.removeEventListener("abort", cancelDownload);
      connection.close();
      resolve(result);
    }
  });
}

/** Lists a caster's mountpoints. The request carries no login. Never rejects. */
export async function fetchSourceTable(options: SourceTableOptions): Promise<SourceTableResult> {
  if (!(await options.network.isOnline())) return { status: "failed", cause: "offline" };
  if (options.signal?.aborted) return { status: "failed", cause: "cancelled" };
  return downloadSourceTable(options);
}
