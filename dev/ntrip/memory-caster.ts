import type { TcpClient } from "@/services/device/network";
import {
  createCasterSimulator,
  type CasterOptions,
  type CasterSimulator,
} from "./caster-simulator";

export type MemoryCaster = TcpClient & CasterSimulator;

/** A `TcpClient` that connects every address to one simulated caster and opens no real socket. */
export function createMemoryCaster(options?: CasterOptions): MemoryCaster {
  const caster = createCasterSimulator(options);

  return {
    ...caster,
    connect(_address, handlers) {
      let isClosed = false;

      // Microtasks keep events asynchronous and ordered, also under fake timers.
      function deliverEvent(callback: () => void): void {
        void Promise.resolve().then(() => isClosed || callback());
      }

      function closeSocket(): void {
        isClosed = true;
        session.handleClose();
      }

      const session = caster.acceptConnection({
        write: (bytes) => deliverEvent(() => handlers.onData(bytes)),
        close: () =>
          deliverEvent(() => {
            closeSocket();
            handlers.onClose();
          }),
      });
      deliverEvent(() => handlers.onConnect());

      return {
        write: (bytes) => deliverEvent(() => session.handleData(bytes)),
        close: closeSocket,
      };
    },
  };
}
