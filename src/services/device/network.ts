import type { Unsubscribe } from "./system";

export interface TcpAddress {
  host: string;
  port: number;
}

/** No handler is called before `connect` returns, or after `onClose` or `TcpSocket.close`. */
export interface TcpHandlers {
  onConnect(): void;
  onData(bytes: Uint8Array): void;
  /** The connection attempt failed, the peer closed the connection, or a socket error occurred. */
  onClose(): void;
}

export interface TcpSocket {
  /** Valid only after `onConnect`. Does nothing once the socket is closed. */
  write(bytes: Uint8Array): void;
  close(): void;
}

export interface TcpClient {
  connect(address: TcpAddress, handlers: TcpHandlers): TcpSocket;
}

export interface NetworkMonitor {
  /** Never rejects: an unknown state counts as online. */
  isOnline(): Promise<boolean>;
  /** The listener can receive the same value several times in a row. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
