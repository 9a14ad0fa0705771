import type { ConsoleLine, ConsoleListener } from "@/protocols/console-line";
import type { Unsubscribe } from "../device/system";
import type { ConsoleEntry } from "./types";

export const MAX_CONSOLE_LINE_COUNT = 200;
const PUBLISH_INTERVAL_MS = 250;

export interface ConsoleBuffer {
  subscribe(listener: (entries: ConsoleEntry[]) => void): Unsubscribe;
  dispose(): void;
}

/** Collects lines only while it has subscribers, since formatting every line is not free. */
export function createConsoleBuffer(
  setLineListener: (listener: ConsoleListener | undefined) => void,
): ConsoleBuffer {
  const listeners = new Set<(entries: ConsoleEntry[]) => void>();
  let entries: ConsoleEntry[] = [];
  let nextId = 0;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  function publishEntries(): void {
    publishTimer = undefined;
    const snapshot = [...entries];
    listeners.forEach((listener) => listener(snapshot));
  }

  function addLine(line: ConsoleLine): void {
    entries.push({ id: nextId++, ...line });
    if (entries.length > MAX_CONSOLE_LINE_COUNT) entries.shift();
    publishTimer ??= setTimeout(publishEntries, PUBLISH_INTERVAL_MS);
  }

  function stopCollecting(): void {
    setLineListener(undefined);
    clearTimeout(publishTimer);
    publishTimer = undefined;
    entries = [];
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      setLineListener(addLine);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopCollecting();
      };
    },
    dispose() {
      listeners.clear();
      stopCollecting();
    },
  };
}
