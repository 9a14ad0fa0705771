import { connect } from "node:net";
import type { TcpClient } from "@/services/device/network";

export function createNodeTcpClient(): TcpClient {
  return {
    connect({ host, port }, handlers) {
      let isClosed = false;
      const socket = connect({ host, port }, () => handlers.onConnect());
      socket.on("data", (bytes) => isClosed || handlers.onData(bytes));
      // Node emits "close" after every "error".
      socket.on("error", () => undefined);
      socket.on("close", () => isClosed || handlers.onClose());
      return {
        write: (bytes) => void socket.write(bytes),
        close() {
          isClosed = true;
          socket.destroy();
        },
      };
    },
  };
}
