export interface ConsoleLine {
  /** "invalid" is a received line with a wrong checksum. */
  kind: "received" | "sent" | "invalid";
  text: string;
}

export type ConsoleListener = (line: ConsoleLine) => void;
