import { createClock } from "@/adapters/clock";
import { startTicker } from "./ticker";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test("skips the ticks of a long suspension", () => {
  const onTick = jest.fn();
  startTicker(createClock(), 100, onTick);

  jest.setSystemTime(3_600_000);
  jest.advanceTimersByTime(100);

  expect(onTick).toHaveBeenCalledTimes(1);
});

test("delivers no further tick when onTick stops the ticker", () => {
  const onTick = jest.fn(() => stopTicker());
  const stopTicker = startTicker(createClock(), 10, onTick);

  jest.advanceTimersByTime(1000);

  expect(onTick).toHaveBeenCalledTimes(1);
});
