import type { ConsoleListener } from "@/protocols/console-line";
import type { ProtocolStatus } from "./types";

/** Speaks one device's protocol over an open link. */
export interface ProtocolDriver {
  handleData(bytes: Uint8Array): void;
  getStatus(): ProtocolStatus;
  getGgaSentence(): string | null;
  writeCorrections(bytes: Uint8Array): Promise<void>;
  setConsoleListener(listener: ConsoleListener | undefined): void;
  stop(): void;
}
