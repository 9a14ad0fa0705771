import TcpSockets from "react-native-tcp-socket";
import type { TcpClient } from "@/services/device/network";

// The library has no default, and on Android a pending connect blocks one of its two threads.
const CONNECT_TIMEOUT_MS = 10_000;

export function createTcpClient(): TcpClient {
  return {
    connect({ host, port }, handlers) {
      let isClosed = false;
      const socket = TcpSockets.createConnection(
        { host, port, connectTimeout: CONNECT_TIMEOUT_MS },
        () => {
          if (!isClosed) handlers.onConnect();
        },
      );

      function closeSocket(): void {
        isClosed = true;
        socket.destroy();
      }

      function handleClose(): void {
        if (isClosed) return;
        closeSocket();
        handlers.onClose();
      }

      socket.on("data", (data) => {
        // `data` is a string only after `setEncoding`, which is never called.
        if (!isClosed) handlers.onData(data as Uint8Array);
      });
      // "end" releases the native socket, and a later write would throw in native Android code.
      socket.on("end", handleClose);
      socket.on("error", handleClose);
      socket.on("close", handleClose);

      return {
        write(bytes) {
          if (!isClosed) socket.write(bytes);
        },
        close: closeSocket,
      };
    },
  };
}
