import { encodeNtripRequest, type NtripRequest } from "@/protocols/ntrip-request";
import {
  createNtripResponseDecoder,
  type NtripRejection,
  type NtripResponseEvent,
} from "@/protocols/ntrip-response";
import type { TcpClient, TcpSocket } from "../device/network";

const RESPONSE_TIMEOUT_MS = 10_000;

type RequestFailure = NtripRejection | "unreachable";

/** No handler is called after `onFailure`, `onEnd` or `close`. */
interface CasterHandlers {
  onAccepted(bodyType: "stream" | "sourceTable"): void;
  onBody(bytes: Uint8Array): void;
  /** The connection ended before the caster accepted the request. */
  onFailure(cause: RequestFailure): void;
  /** The connection ended after the caster accepted the request. */
  onEnd(): void;
}

/** Sends one request and reports its response. The caller limits the time that the body takes. */
export function openCasterConnection(
  tcp: TcpClient,
  request: NtripRequest,
  handlers: CasterHandlers,
): TcpSocket {
  const decoder = createNtripResponseDecoder();
  let phase: "connecting" | "requested" | "accepted" | "closed" = "connecting";

  const responseTimer = setTimeout(endConnection, RESPONSE_TIMEOUT_MS);
  const socket = tcp.connect(
    { host: request.host, port: request.port },
    {
      onConnect() {
        phase = "requested";
        socket.write(encodeNtripRequest(request));
      },
      onData: (bytes) => decoder.decodeChunk(bytes).forEach(handleEvent),
      onClose: endConnection,
    },
  );

  function closeConnection(): void {
    phase = "closed";
    clearTimeout(responseTimer);
    socket.close();
  }

  function endConnection(): void {
    const lastPhase = phase;
    closeConnection();
    if (lastPhase === "accepted") handlers.onEnd();
    else handlers.onFailure(lastPhase === "connecting" ? "unreachable" : "refused");
  }

  function handleEvent(event: NtripResponseEvent): void {
    if (phase === "closed") return;
    switch (event.type) {
      case "accepted":
        phase = "accepted";
        clearTimeout(responseTimer);
        return handlers.onAccepted(event.bodyType);
      case "rejected":
        closeConnection();
        return handlers.onFailure(event.cause);
      case "body":
        return handlers.onBody(event.bytes);
      case "end":
        return endConnection();
    }
  }

  return { write: (bytes) => socket.write(bytes), close: closeConnection };
}
