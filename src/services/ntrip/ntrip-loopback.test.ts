import { TEST_CASTER, type CasterOptions } from "../../../dev/ntrip/caster-simulator";
import { createFakeNetworkMonitor } from "../../../dev/ntrip/fake-network-monitor";
import { createNumberedFrame } from "../../../dev/ntrip/rtcm-frames";
import { startFakeCaster } from "../../../test/fake-caster";
import { createNodeTcpClient } from "../../../test/support/node-tcp";
import { startTestClient } from "../../../test/support/ntrip-client";
import { fetchSourceTable } from "./fetch-source-table";

const tcp = createNodeTcpClient();
let caster: Awaited<ReturnType<typeof startFakeCaster>>;
let client: ReturnType<typeof startTestClient> | undefined;

afterEach(async () => {
  client?.stopClient();
  await caster.stopServer();
});

async function startCaster(options?: CasterOptions) {
  caster = await startFakeCaster({ frameIntervalMs: 5, ...options });
}

function startClient(overrides: Parameters<typeof startTestClient>[0] = {}) {
  client = startTestClient({
    ...overrides,
    tcp,
    config: { ...caster.address, ...overrides.config },
  });
  return client;
}

async function waitUntil(isDone: () => boolean) {
  while (!isDone()) await new Promise((resolve) => setTimeout(resolve, 5));
}

async function waitForFailure({ getStatus }: ReturnType<typeof startTestClient>) {
  await waitUntil(() => getStatus()?.state === "unavailable");
  return getStatus();
}

test.each(["icy", "http", "chunked"] as const)(
  "forwards the frames of a %s response in order",
  async (responseStyle) => {
    await startCaster({ responseStyle });

    const { frames } = startClient();
    await waitUntil(() => frames.length >= 5);

    expect(frames.slice(0, 5)).toEqual([0, 1, 2, 3, 4].map(createNumberedFrame));
  },
);

test("streams from a mountpoint that requires the position", async () => {
  await startCaster();

  const { frames } = startClient({
    config: { mountpoint: TEST_CASTER.positionMountpoint, isPositionUploadEnabled: true },
  });
  await waitUntil(() => frames.length > 0);

  expect(frames[0]).toEqual(createNumberedFrame(0));
});

test("reports a wrong password as unauthorized", async () => {
  await startCaster();

  const status = await waitForFailure(startClient({ password: "wrong" }));

  expect(status).toMatchObject({ cause: "unauthorized", willRetry: false });
});

test("reports a source table response as an unknown mountpoint", async () => {
  await startCaster();

  const status = await waitForFailure(startClient({ config: { mountpoint: "NOPE" } }));

  expect(status).toMatchObject({ cause: "unknownMountpoint", willRetry: false });
});

test("reports a close without a response as refused", async () => {
  await startCaster();
  caster.setFailure("refused");

  expect(await waitForFailure(startClient())).toMatchObject({ cause: "refused" });
});

test("reports a stopped caster as unreachable", async () => {
  await startCaster();
  await caster.stopServer();

  expect(await waitForFailure(startClient())).toMatchObject({ cause: "unreachable" });
});

test("lists the mountpoints of the source table", async () => {
  await startCaster();

  const result = await fetchSourceTable({
    address: caster.address,
    tcp,
    network: createFakeNetworkMonitor(),
  });

  expect(result).toMatchObject({
    status: "loaded",
    mountpoints: [
      { name: "CIRCUIT" },
      { name: "NEAREST", requiresPosition: true },
      { name: "LEGACY" },
    ],
  });
});
