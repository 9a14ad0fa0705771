import { EventEmitter } from "node:events";
import TcpSockets from "react-native-tcp-socket";
import { createTcpClient } from "./tcp-client";

jest.mock("react-native-tcp-socket", () => ({ createConnection: jest.fn() }));

function connectSocket() {
  const nativeSocket = Object.assign(new EventEmitter(), { write: jest.fn(), destroy: jest.fn() });
  jest.mocked(TcpSockets.createConnection).mockImplementation((_options, onConnect) => {
    return nativeSocket.once("connect", onConnect);
  });
  const handlers = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const socket = createTcpClient().connect({ host: "caster.example", port: 2101 }, handlers);
  return { nativeSocket, handlers, socket };
}

test("forwards received bytes", () => {
  const { nativeSocket, handlers } = connectSocket();

  nativeSocket.emit("data", Buffer.of(0xd3));

  expect(handlers.onData).toHaveBeenCalledWith(Buffer.of(0xd3));
});

test("reports an error followed by a close event once", () => {
  const { nativeSocket, handlers } = connectSocket();

  nativeSocket.emit("error", new Error("Connection reset"));
  nativeSocket.emit("close");

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test("ignores a write after the peer ends the connection", () => {
  const { nativeSocket, socket } = connectSocket();

  nativeSocket.emit("end");
  socket.write(Uint8Array.of(1));

  expect(nativeSocket.write).not.toHaveBeenCalled();
});

test.each([
  ["connect", "onConnect"],
  ["data", "onData"],
  ["close", "onClose"],
])("ignores a %s event after close()", (eventName, handlerName) => {
  const { nativeSocket, handlers, socket } = connectSocket();

  socket.close();
  nativeSocket.emit(eventName);

  expect(handlers[handlerName]).not.toHaveBeenCalled();
});
