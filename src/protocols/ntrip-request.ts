import { fromByteArray } from "base64-js";

// Casters identify NTRIP clients by the "NTRIP " prefix.
const USER_AGENT = "NTRIP Splitline/1.0";

/** The fields must have passed the NTRIP form schema, which rejects CR and LF. */
export interface NtripRequest {
  host: string;
  port: number;
  /** The empty string requests the source table. */
  mountpoint: string;
  credentials?: { username: string; password: string };
}

function encodeLines(lines: string[]): Uint8Array {
  return new TextEncoder().encode(lines.map((line) => `${line}\r\n`).join(""));
}

/** Encodes an NTRIP 1 request. Send it in one write: some casters reject a split request. */
export function encodeNtripRequest(request: NtripRequest): Uint8Array {
  const { host, port, mountpoint, credentials } = request;
  const isIpv6Address = host.includes(":");
  const lines = [
    `GET /${mountpoint} HTTP/1.0`,
    `Host: ${isIpv6Address ? `[${host}]` : host}:${port}`,
    `User-Agent: ${USER_AGENT}`,
    "Accept: */*",
  ];
  if (credentials) {
    const login = new TextEncoder().encode(`${credentials.username}:${credentials.password}`);
    lines.push(`Authorization: Basic ${fromByteArray(login)}`);
  }
  return encodeLines([...lines, ""]);
}

export function encodePositionUpload(ggaSentence: string): Uint8Array {
  return encodeLines([ggaSentence.trim()]);
}
