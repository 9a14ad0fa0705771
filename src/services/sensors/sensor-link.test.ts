import { strFromU8, strToU8 } from "fflate";
import { createClock } from "@/adapters/clock";
import { formatSentence } from "../../../dev/sensors/receiver-messages";
import type { SensorSource, SerialLinkListener } from "../device/bluetooth";
import { openSensorLink } from "./sensor-link";
import type { SensorConnection, SensorKind } from "./types";

const GGA = formatSentence("GPGGA,120000,4807.038,N,01131.000,E,1,09,0.9,545.4,M,46.9,M,,");
const BANNER = "ELM327 v1.5\r\r>";
const INITIALIZATION_REPLIES = [BANNER, ...Array(5).fill("OK\r\r>"), "4100BE3FA813\r\r>"];

/** Opens a link to a device that sends only what the test passes to `receiveText`. */
function openScriptedLink(knownKind: SensorKind | null) {
  const write = jest.fn(async (_bytes: Uint8Array) => undefined);
  const close = jest.fn();
  const connect = jest.fn((_bleId: string, _listener: SerialLinkListener) => ({
    getMaxWriteSize: () => 20,
    write,
    close,
  }));
  const handlers = {
    onConnect: jest.fn(),
    onKindChange: jest.fn(),
    onTelemetry: jest.fn(),
    onFailure: jest.fn(),
  };
  const closeLink = openSensorLink({
    sensorSource: { connect } as unknown as SensorSource,
    clock: createClock(),
    bleId: "scripted",
    knownKind,
    ...handlers,
  });
  const [, listener] = connect.mock.calls[0];
  listener.onOpen();
  return {
    ...handlers,
    write,
    close,
    closeLink,
    receiveText: (text: string) => listener.onData(strToU8(text, true)),
    getWrittenTexts: () => write.mock.calls.map(([bytes]) => strFromU8(bytes, true)),
    getConnection: (): SensorConnection => handlers.onConnect.mock.calls[0][0],
  };
}

function openPollingLink() {
  const link = openScriptedLink("obd");
  [BANNER, ...INITIALIZATION_REPLIES].forEach(link.receiveText);
  return link;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("identification", () => {
  test("writes nothing to a receiver that starts streaming", () => {
    const link = openScriptedLink(null);
    jest.advanceTimersByTime(1000);

    link.receiveText(GGA);
    jest.advanceTimersByTime(30_000);

    expect(link.write).not.toHaveBeenCalled();
  });

  test("repeats the probe after a failed write", async () => {
    const link = openScriptedLink("obd");
    link.write.mockRejectedValueOnce(new Error("Insufficient authentication."));

    await jest.advanceTimersByTimeAsync(1500);

    expect(link.getWrittenTexts()).toEqual(["ATI\r", "ATI\r"]);
  });

  test("closes the link to a device that speaks neither protocol", () => {
    const link = openScriptedLink(null);

    link.receiveText("heart rate 72>\r\n");
    jest.advanceTimersByTime(20_000);

    expect(link.onFailure.mock.calls).toEqual([["unrecognized"]]);
    expect(link.close).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("OBD", () => {
  test("sends no command before the previous reply's prompt", () => {
    const link = openPollingLink();
    link.write.mockClear();

    link.receiveText("410D32\r");
    jest.advanceTimersByTime(1000);

    expect(link.write).not.toHaveBeenCalled();
  });

  test("times a sample midway between the write and the first reply byte", () => {
    const link = openPollingLink();
    const onSample = jest.fn();
    link.getConnection().speedSource.subscribe({ onSample, onDisconnect: jest.fn() });
    const sentAtMs = performance.now();

    jest.advanceTimersByTime(80);
    link.receiveText("410D32\r");
    jest.advanceTimersByTime(200);
    link.receiveText("\r>");

    expect(onSample.mock.lastCall[0].timeMs).toBe(sentAtMs + 40);
  });

  test("fails the link when the adapter stops answering", () => {
    const link = openPollingLink();

    jest.advanceTimersByTime(15_000);

    expect(link.onFailure.mock.calls).toEqual([["noResponse"]]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("stops polling when a sample listener closes the link", () => {
    const link = openPollingLink();
    link
      .getConnection()
      .speedSource.subscribe({ onSample: link.closeLink, onDisconnect: jest.fn() });

    link.receiveText("410D32\r\r>");

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("receiver", () => {
  test("writes concurrent corrections in order, within the write size", async () => {
    const link = openScriptedLink("rtk");
    link.receiveText(GGA);
    const { writeCorrections } = link.getConnection();

    await Promise.all(
      ["a".repeat(45), "b".repeat(5)].map((text) => writeCorrections(strToU8(text))),
    );

    expect(link.getWrittenTexts()).toEqual(["a".repeat(20), "a".repeat(20), "aaaaa", "bbbbb"]);
  });

  test("writes the next corrections after a failed write", async () => {
    const link = openScriptedLink("rtk");
    link.receiveText(GGA);
    link.write.mockRejectedValueOnce(new Error("Write failed."));
    const { writeCorrections } = link.getConnection();

    await expect(writeCorrections(strToU8("a"))).rejects.toThrow("Write failed.");
    await writeCorrections(strToU8("b"));

    expect(link.getWrittenTexts()).toEqual(["a", "b"]);
  });

  test("reports no fix once the receiver is silent", () => {
    const link = openScriptedLink("gnss");
    link.receiveText(GGA);

    jest.advanceTimersByTime(4000);

    expect(link.onTelemetry).toHaveBeenLastCalledWith({
      protocol: "gnss",
      fixType: "none",
      sampleRateHz: 0,
    });
  });
});
