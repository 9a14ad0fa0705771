export type NtripFailureCause =
  /** The phone has no network connection. */
  | "offline"
  /** No TCP connection: unknown host, closed port or connect timeout. */
  | "unreachable"
  /** The server answered with an error, with something other than NTRIP, or not at all. */
  | "refused"
  | "unauthorized"
  | "unknownMountpoint"
  /** The caster closed a stream that was delivering corrections. */
  | "disconnected"
  | "stalled"
  /** The stream has data but no RTCM 3 frames. */
  | "unsupportedFormat"
  /** The mountpoint needs the rover's position, and position upload is disabled. */
  | "positionRequired"
  /** The mountpoint needs the rover's position, and the receiver has no fix. */
  | "waitingForFix"
  /** Reading the database or the secure store failed. */
  | "settingsUnreadable";

/**
 * Correction age is `clock.getMonotonicMs() - lastCorrectionMonotonicMs`. The state stays
 * "unavailable" during a retry, until a valid frame arrives.
 */
export type NtripStatus =
  | { state: "connecting" }
  | { state: "streaming"; lastCorrectionMonotonicMs: number }
  | {
      state: "unavailable";
      cause: NtripFailureCause;
      /** False if only a restart of the client, usually with other settings, can succeed. */
      willRetry: boolean;
      lastCorrectionMonotonicMs: number | null;
    };
