import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import type { RunCue, TonePlayer } from "@/services/device/feedback";

async function loadPlayers(): Promise<Record<RunCue, AudioPlayer>> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  // Activating the iOS audio session again for each tone would delay it.
  const options = { keepAudioSessionActive: true };
  return {
    ready: createAudioPlayer(require("../../assets/sounds/ready.wav"), options),
    start: createAudioPlayer(require("../../assets/sounds/start.wav"), options),
    finish: createAudioPlayer(require("../../assets/sounds/finish.wav"), options),
    abort: createAudioPlayer(require("../../assets/sounds/abort.wav"), options),
  };
}

/** Loads all tones at the first cue, and keeps them for the lifetime of the app. */
export function createTonePlayer(): TonePlayer {
  let players: ReturnType<typeof loadPlayers> | undefined;

  async function playTone(cue: RunCue): Promise<void> {
    players ??= loadPlayers().catch((error: unknown) => {
      players = undefined;
      throw error;
    });
    const player = (await players)[cue];
    // A player stays at the end of its tone after playback.
    await player.seekTo(0);
    player.play();
  }

  return {
    // Playback fails during a phone call, for example. That must not interrupt a run.
    playCue: (cue) => void playTone(cue).catch(() => undefined),
  };
}
