import { createFakeNetworkMonitor } from "../../../dev/ntrip/fake-network-monitor";
import { splitBySizes } from "../../../test/support/byte-arbitraries";
import type { TcpHandlers } from "../device/network";
import { fetchSourceTable } from "./fetch-source-table";

const ADDRESS = { host: "caster.example", port: 2101 };
const HEADERS = "SOURCETABLE 200 OK\r\n\r\n";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a download and delivers `response`, leaving the connection open. */
async function startDownload(
  response: string,
  options: { chunkLength?: number; signal?: AbortSignal } = {},
) {
  const socket = { write: jest.fn(), close: jest.fn() };
  const tcp = { connect: jest.fn((_address, _handlers: TcpHandlers) => socket) };
  const network = createFakeNetworkMonitor();
  const result = fetchSourceTable({ address: ADDRESS, tcp, network, signal: options.signal });
  await jest.advanceTimersByTimeAsync(0);

  const [[, handlers]] = tcp.connect.mock.calls;
  handlers.onConnect();
  splitBySizes(Buffer.from(response), [options.chunkLength ?? 4096]).forEach(handlers.onData);
  return { result, socket, closeFromServer: handlers.onClose };
}

test("decodes a table that arrives one byte at a time", async () => {
  const { result } = await startDownload(`${HEADERS}STR;A;東京\r\nENDSOURCETABLE\r\n`, {
    chunkLength: 1,
  });

  expect(await result).toMatchObject({ mountpoints: [{ name: "A", description: "東京" }] });
});

test("accepts a table that is served as plain HTTP", async () => {
  const { result } = await startDownload(
    "HTTP/1.1 200 OK\r\nContent-Type: text/plain\r\n\r\nENDSOURCETABLE",
  );

  expect(await result).toEqual({ status: "loaded", mountpoints: [] });
});

test("fails when the body is not a source table", async () => {
  const { result, closeFromServer } = await startDownload("HTTP/1.1 200 OK\r\n\r\nWelcome");

  closeFromServer();

  expect(await result).toEqual({ status: "failed", cause: "refused" });
});

test("fails when the table exceeds 2 MiB", async () => {
  const { result } = await startDownload(HEADERS + "x".repeat(2 * 1024 * 1024 + 1));

  expect(await result).toEqual({ status: "failed", cause: "tooLarge" });
});

test("fails when the table is incomplete after 30 s", async () => {
  const { result } = await startDownload(`${HEADERS}STR;A`);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual({ status: "failed", cause: "stalled" });
});

test("releases the socket and the timers when aborted", async () => {
  const controller = new AbortController();
  const { result, socket } = await startDownload("", { signal: controller.signal });

  controller.abort();

  expect(await result).toEqual({ status: "failed", cause: "cancelled" });
  expect(socket.close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test("makes no connection while offline", async () => {
  const tcp = { connect: jest.fn() };
  const network = createFakeNetworkMonitor();
  network.setOnline(false);

  const result = await fetchSourceTable({ address: ADDRESS, tcp, network });

  expect(result).toEqual({ status: "failed", cause: "offline" });
  expect(tcp.connect).not.toHaveBeenCalled();
});
