import { TEST_CASTER } from "../../../dev/ntrip/caster-simulator";
import { createFakeNetworkMonitor } from "../../../dev/ntrip/fake-network-monitor";
import { createMemoryCaster } from "../../../dev/ntrip/memory-caster";
import { startTestClient, TEST_GGA_SENTENCE } from "../../../test/support/ntrip-client";
import { MAX_QUEUED_BYTE_COUNT } from "./correction-queue";

const POSITION_CONFIG = { mountpoint: TEST_CASTER.positionMountpoint };
const UPLOAD_CONFIG = { ...POSITION_CONFIG, isPositionUploadEnabled: true };
const ONE_HOUR_MS = 3_600_000;

let caster: ReturnType<typeof createMemoryCaster>;
let network: ReturnType<typeof createFakeNetworkMonitor>;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  caster = createMemoryCaster();
  network = createFakeNetworkMonitor();
});
afterEach(() => jest.useRealTimers());

async function runClient(
  durationMs: number,
  overrides: Parameters<typeof startTestClient>[0] = {},
) {
  const client = startTestClient({ tcp: caster, network, ...overrides });
  await jest.advanceTimersByTimeAsync(durationMs);
  return client;
}

function recordConnectTimes() {
  const connectTimesMs: number[] = [];
  const { connect } = caster;
  caster.connect = (...parameters) => {
    connectTimesMs.push(Date.now());
    return connect(...parameters);
  };
  return connectTimesMs;
}

describe("status", () => {
  test("reports the time of the latest correction", async () => {
    const client = await runClient(3500);

    expect(client.getStatus()).toEqual({ state: "streaming", lastCorrectionMonotonicMs: 3000 });
  });

  test("does not report streaming before the first valid frame", async () => {
    caster.setFailure("stalled");

    const client = await runClient(5000);

    expect(client.statuses).toEqual([{ state: "connecting" }]);
  });

  test("reports a stall 15 s after the last frame", async () => {
    const client = await runClient(2000);

    caster.setFailure("stalled");
    await jest.advanceTimersByTimeAsync(15_000);

    expect(client.getStatus()).toEqual({
      state: "unavailable",
      cause: "stalled",
      willRetry: true,
      lastCorrectionMonotonicMs: 2000,
    });
  });

  test("reports a stream that the caster closes as disconnected", async () => {
    const client = await runClient(2000);

    caster.setFailure("refused");
    await jest.advanceTimersByTimeAsync(0);

    expect(client.getStatus()).toMatchObject({ cause: "disconnected", willRetry: true });
  });

  test("reports a connect timeout as unreachable", async () => {
    const tcp = { connect: () => ({ write: jest.fn(), close: jest.fn() }) };

    const client = await runClient(10_000, { tcp });

    expect(client.getStatus()).toMatchObject({ cause: "unreachable", willRetry: true });
  });

  test("reports data without RTCM 3 frames as an unsupported format", async () => {
    const client = await runClient(15_000, {
      config: { mountpoint: TEST_CASTER.legacyMountpoint },
    });

    expect(client.getStatus()).toMatchObject({ cause: "unsupportedFormat", willRetry: false });
    expect(client.frames).toEqual([]);
  });
});

describe("reconnection", () => {
  test("doubles the retry delay up to 120 s", async () => {
    const connectTimesMs = recordConnectTimes();
    caster.setFailure("refused");

    await runClient(400_000);

    expect(connectTimesMs.map((timeMs) => timeMs / 1000)).toEqual([
      0, 2, 6, 14, 30, 62, 126, 246, 366,
    ]);
  });

  test.each([
    { streamDurationMs: 5000, expectedDelayMs: 8000 },
    { streamDurationMs: 40_000, expectedDelayMs: 2000 },
  ])(
    "retries after $expectedDelayMs ms when the third attempt streams for $streamDurationMs ms",
    async ({ streamDurationMs, expectedDelayMs }) => {
      const connectTimesMs = recordConnectTimes();
      caster.setFailure("refused");
      await runClient(5000);
      caster.setFailure(null);
      await jest.advanceTimersByTimeAsync(1000 + streamDurationMs);

      caster.setFailure("refused");
      await jest.advanceTimersByTimeAsync(10_000);

      expect(connectTimesMs[3]).toBe(6000 + streamDurationMs + expectedDelayMs);
    },
  );

  test("resumes streaming when a stalled caster recovers", async () => {
    caster.setFailure("stalled");
    const client = await runClient(15_000);

    caster.setFailure(null);
    await jest.advanceTimersByTimeAsync(2000);

    expect(client.statuses.map(({ state }) => state)).toEqual([
      "connecting",
      "unavailable",
      "streaming",
    ]);
  });

  test.each([
    ["a 401", { password: "wrong" }],
    ["an unknown mountpoint", { config: { mountpoint: "NOPE" } }],
  ])("does not retry after %s, even when the network changes", async (_title, overrides) => {
    await runClient(1000, overrides);

    network.setOnline(false);
    network.setOnline(true);
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(caster.getReceivedMessages()).toHaveLength(1);
  });

  test("retries a mountpoint that disappears after it has streamed", async () => {
    const client = await runClient(1000);

    caster.setFailure("baseStationDown");
    await jest.advanceTimersByTimeAsync(2000);

    expect(client.getStatus()).toMatchObject({ cause: "unknownMountpoint", willRetry: true });
  });
});

describe("network state", () => {
  test("makes no connection while offline", async () => {
    network.setOnline(false);

    const client = await runClient(ONE_HOUR_MS);

    expect(client.statuses).toMatchObject([{ cause: "offline" }]);
    expect(caster.getReceivedMessages()).toEqual([]);
  });

  test("closes the stream when the phone goes offline", async () => {
    await runClient(1000);

    network.setOnline(false);

    expect(caster.getOpenConnectionCount()).toBe(0);
  });

  test("connects without delay when the phone comes online", async () => {
    network.setOnline(false);
    const client = await runClient(1000);

    network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(client.getStatus()).toMatchObject({ state: "streaming" });
  });

  test("keeps the stream when an online event repeats", async () => {
    await runClient(1000);

    network.setOnline(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(caster.getReceivedMessages()).toHaveLength(1);
  });
});

describe("position upload", () => {
  test("never sends the position while upload is disabled", async () => {
    await runClient(60_000, { config: POSITION_CONFIG });

    expect(caster.getReceivedMessages().join("")).not.toContain("GGA");
  });

  test("reports that a silent mountpoint requires the position", async () => {
    const client = await runClient(15_000, { config: POSITION_CONFIG });

    expect(client.getStatus()).toMatchObject({ cause: "positionRequired", willRetry: false });
  });

  test("reports a missing fix when upload is enabled", async () => {
    const client = await runClient(15_000, { config: UPLOAD_CONFIG, getGgaSentence: () => null });

    expect(client.getStatus()).toMatchObject({ cause: "waitingForFix", willRetry: true });
  });

  test("sends GGA after connecting and then every 5 s", async () => {
    await runClient(10_000, { config: UPLOAD_CONFIG });

    expect(caster.getReceivedMessages().slice(1)).toEqual(
      Array(3).fill(`${TEST_GGA_SENTENCE}\r\n`),
    );
  });

  test("detects a stall while uploads continue", async () => {
    caster.setFailure("stalled");

    const client = await runClient(15_000, { config: UPLOAD_CONFIG });

    expect(client.getStatus()).toMatchObject({ cause: "stalled" });
  });
});

describe("flood", () => {
  beforeEach(() => caster.setFailure("flood"));

  test("retains no more than the queue limit while the receiver is blocked", async () => {
    let unblockReceiver = () => {};
    const blockedWrite = new Promise<void>((resolve) => (unblockReceiver = resolve));
    const writeCorrections = jest.fn((_frame: Uint8Array) => blockedWrite);
    await runClient(10_500, { writeCorrections });
    writeCorrections.mockClear();

    unblockReceiver();
    await jest.advanceTimersByTimeAsync(0);

    const retainedByteCount = Buffer.concat(writeCorrections.mock.calls.flat()).length;
    expect(retainedByteCount).toBeGreaterThan(0);
    expect(retainedByteCount).toBeLessThanOrEqual(MAX_QUEUED_BYTE_COUNT);
  });

  test("reports one status for each burst of frames", async () => {
    const client = await runClient(2500);

    expect(client.statuses.filter(({ state }) => state === "streaming")).toHaveLength(3);
  });
});

describe("stop", () => {
  test.each([null, "refused", "stalled"] as const)(
    "releases every timer, socket and listener when the caster failure is %s",
    async (failure) => {
      caster.setFailure(failure);
      const client = await runClient(3000, { config: UPLOAD_CONFIG });

      client.stopClient();

      expect(jest.getTimerCount()).toBe(0);
      expect(caster.getOpenConnectionCount()).toBe(0);
      expect(network.getListenerCount()).toBe(0);
    },
  );

  test("makes no connection when stopped before the network state is known", async () => {
    const client = startTestClient({ tcp: caster, network });

    client.stopClient();
    await jest.advanceTimersByTimeAsync(1000);

    expect(client.statuses).toEqual([]);
    expect(caster.getReceivedMessages()).toEqual([]);
  });

  test("discards queued frames", async () => {
    caster.setFailure("flood");
    const writeCorrections = jest.fn(
      () => new Promise<void>((resolve) => setTimeout(resolve, 100)),
    );
    const client = await runClient(50, { writeCorrections });

    client.stopClient();
    await jest.advanceTimersByTimeAsync(1000);

    expect(writeCorrections).toHaveBeenCalledTimes(1);
  });
});
