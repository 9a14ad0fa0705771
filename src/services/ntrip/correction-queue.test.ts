import { createNumberedFrame } from "../../../dev/ntrip/rtcm-frames";
import { createCorrectionQueue, MAX_QUEUED_BYTE_COUNT } from "./correction-queue";

const FRAMES = Array.from({ length: 1000 }, (_, index) => createNumberedFrame(index));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSlowWriter() {
  return jest.fn((_frame: Uint8Array) => new Promise<void>((resolve) => setTimeout(resolve, 100)));
}

test("starts a write only after the previous write finishes", async () => {
  const writeFrame = createSlowWriter();

  FRAMES.slice(0, 3).forEach(createCorrectionQueue(writeFrame).enqueueFrame);
  await jest.advanceTimersByTimeAsync(150);

  expect(writeFrame.mock.calls.flat()).toEqual(FRAMES.slice(0, 2));
});

test("keeps only the newest frames that fit the byte limit", async () => {
  const writeFrame = createSlowWriter();
  const retainedCount = Math.floor(MAX_QUEUED_BYTE_COUNT / FRAMES[0].length);

  FRAMES.forEach(createCorrectionQueue(writeFrame).enqueueFrame);
  await jest.runAllTimersAsync();

  expect(writeFrame.mock.calls.flat()).toEqual([FRAMES[0], ...FRAMES.slice(-retainedCount)]);
});

test("continues with the next frame after a failed write", async () => {
  const writeFrame = createSlowWriter().mockRejectedValueOnce(new Error("Write failed"));

  FRAMES.slice(0, 2).forEach(createCorrectionQueue(writeFrame).enqueueFrame);
  await jest.runAllTimersAsync();

  expect(writeFrame).toHaveBeenLastCalledWith(FRAMES[1]);
});
