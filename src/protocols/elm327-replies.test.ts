import * as fc from "fast-check";
import {
  chunkSizesArbitrary,
  createNoiseArbitrary,
  joinBytes,
  PROPERTY_OPTIONS,
  splitBySizes,
} from "../../test/support/byte-arbitraries";
import { createElm327ReplyFramer, parseEcuSpeeds, parseElm327Reply } from "./elm327-replies";

function frameReplies(chunks: Uint8Array[]): string[][] {
  const framer = createElm327ReplyFramer();
  return chunks.flatMap((chunk) => framer.addBytes(chunk));
}

/** Returns the speeds in each reply. */
function decodeSpeedsKmh(...notifications: (Uint8Array | string)[]): number[][] {
  return frameReplies(notifications.map((part) => joinBytes([part]))).map((lines) =>
    parseEcuSpeeds(parseElm327Reply(lines)).map(({ speedKmh }) => speedKmh),
  );
}

test.each([
  ["7E8 03 41 0D 00", 0],
  ["410D80", 128],
  ["18DAF11003410D32", 50],
  ["486B10410D32A1", 50],
  ["41 6B 10 41 0D 32 A1", 50],
  ["7E803410DFFAAAAAAAA", 255],
  ["410d3c", 60],
  ["BUS INIT: ...OK\r41 0D 32", 50],
  ["SEARCHING...41 0D 32", 50],
])("reads %j as %d km/h", (reply, speedKmh) => {
  expect(decodeSpeedsKmh(`${reply}\r\r>`)).toEqual([[speedKmh]]);
});

test("reads a reply split across notifications, with echo, progress text and NUL bytes", () => {
  const notifications = ["010D\r\0SEARCH", "ING...\r\n41 0", "\0D 3", "2 \r", "\r>\0"];

  expect(decodeSpeedsKmh(...notifications)).toEqual([[50]]);
});

test("waits for the prompt", () => {
  expect(decodeSpeedsKmh("410D32\r\r")).toEqual([]);
});

test.each([
  "NO DATA",
  "STOPPED",
  "CAN ERROR",
  "UNABLE TO CONNECT",
  "?",
  "010D1",
  "7E8037F0112",
  "410D3",
  "410C1AF8",
  "41 0D 32 <DATA ERROR",
  "410D32\rBUFFER FULL",
])("reads no speed from %j", (reply) => {
  expect(decodeSpeedsKmh(`${reply}\r\r>`)).toEqual([[]]);
});

test("keeps a bounded part of a reply that never ends", () => {
  const [lines] = frameReplies([
    ...Array(1000).fill(joinBytes(["A".repeat(244)])),
    joinBytes([">"]),
  ]);

  expect(lines.join("").length).toBeLessThanOrEqual(1024);
});

describe("properties", () => {
  const noiseArbitrary = createNoiseArbitrary([
    "7E803410D32\r",
    "NO DATA\r",
    "\r>",
    "A".repeat(900),
  ]);

  test("gives the same replies for any chunking", () => {
    const property = fc.property(noiseArbitrary, chunkSizesArbitrary, (bytes, chunkSizes) => {
      expect(frameReplies(splitBySizes(bytes, chunkSizes))).toEqual(frameReplies([bytes]));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("reads only speeds from 0 to 255 km/h from arbitrary bytes", () => {
    const property = fc.property(noiseArbitrary, (bytes) =>
      decodeSpeedsKmh(bytes)
        .flat()
        .every((speedKmh) => speedKmh >= 0 && speedKmh <= 255),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("recovers at the reply after the next prompt", () => {
    const property = fc.property(noiseArbitrary, (bytes) => {
      expect(decodeSpeedsKmh(bytes, ">", "410D80\r\r>").at(-1)).toEqual([128]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
