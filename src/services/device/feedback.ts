export type RunCue = "ready" | "start" | "finish" | "abort";

export interface Haptics {
  playCue(cue: RunCue): void;
  playTick(): void;
}

export interface TonePlayer {
  playCue(cue: RunCue): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}
