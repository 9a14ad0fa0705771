import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createTonePlayer } from "./tone-player";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let playerCalls: string[];

beforeEach(() => {
  jest.resetAllMocks();
  playerCalls = [];
  jest.mocked(createAudioPlayer).mockImplementation(() => ({
    seekTo: async (seconds: number) => playerCalls.push(`seekTo ${seconds}`),
    play: () => playerCalls.push("play"),
  }));
});

async function playFinishCue(playCount: number) {
  const tonePlayer = createTonePlayer();
  for (let index = 0; index < playCount; index++) {
    tonePlayer.playCue("finish");
    await new Promise((resolve) => setTimeout(resolve));
  }
}

test("mixes with other audio and ignores the silent switch", async () => {
  await playFinishCue(1);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
});

test("rewinds a tone before each playback", async () => {
  await playFinishCue(2);

  expect(playerCalls).toEqual(["seekTo 0", "play", "seekTo 0", "play"]);
});

test("creates each of the four players once", async () => {
  await playFinishCue(2);

  expect(createAudioPlayer).toHaveBeenCalledTimes(4);
});

test("plays the next cue after the audio session fails", async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error("Session is unavailable"));

  await playFinishCue(2);

  expect(playerCalls).toEqual(["seekTo 0", "play"]);
});
