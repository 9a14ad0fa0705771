import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { createCasterSimulator, type CasterOptions } from "../dev/ntrip/caster-simulator";

const LOOPBACK_HOST = "127.0.0.1";

/** Serves the caster simulator on a free loopback port. */
export async function startFakeCaster(options?: CasterOptions) {
  const caster = createCasterSimulator(options);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    const session = caster.acceptConnection({
      write: (bytes) => void socket.write(bytes),
      close: () => void socket.end(),
    });
    sockets.add(socket);
    socket.on("data", session.handleData);
    socket.on("close", session.handleClose);
    // A client that disconnects with unread data causes ECONNRESET, followed by "close".
    socket.on("error", () => undefined);
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  return {
    ...caster,
    address: { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port },
    async stopServer() {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
