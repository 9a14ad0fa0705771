import * as fc from "fast-check";
import { chunkSizesArbitrary, splitBySizes } from "../../test/support/byte-arbitraries";
import { createNtripResponseDecoder } from "./ntrip-response";

const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };
const CHUNKED_HEADERS = "HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n";
const STREAM = { type: "accepted", bodyType: "stream" };
const SOURCE_TABLE = { type: "accepted", bodyType: "sourceTable" };

/** Returns the joined body and the other events. Each character of `response` is one byte. */
function decodeResponse(response: string, chunkSizes = [Infinity]) {
  const decoder = createNtripResponseDecoder();
  const chunks = splitBySizes(Buffer.from(response, "latin1"), chunkSizes);
  const events = chunks.flatMap((chunk) => decoder.decodeChunk(chunk));
  const bodyParts = events.flatMap((event) => (event.type === "body" ? [event.bytes] : []));
  return {
    events: events.filter(({ type }) => type !== "body"),
    body: Buffer.concat(bodyParts).toString("latin1"),
  };
}

test.each([
  ["ICY 200 OK\r\n", STREAM],
  ["HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\n\r\n", STREAM],
  ["HTTP/1.0 200 OK\n\n", STREAM],
  ["SOURCETABLE 200 OK\r\nContent-Type: text/plain\r\n\r\n", SOURCE_TABLE],
  ["HTTP/1.1 200 OK\r\ncontent-type: GNSS/SourceTable\r\n\r\n", SOURCE_TABLE],
])("starts the body after %j", (headers, expectedEvent) => {
  expect(decodeResponse(`${headers}\xd3\x00`)).toEqual({
    events: [expectedEvent],
    body: "\xd3\x00",
  });
});

test.each([
  ["HTTP/1.0 401 Unauthorized\r\n", "unauthorized"],
  ["HTTP/1.1 403 Forbidden\r\n", "unauthorized"],
  ["ERROR - Bad Password\r\n", "unauthorized"],
  ["HTTP/1.1 404 Not Found\r\n", "unknownMountpoint"],
  ["HTTP/1.1 503 Service Unavailable\r\n", "refused"],
  ["HTTP/1.1 200 OK\r\nContent-Type: text/html\r\n\r\n<p>Banned</p>", "refused"],
  ["SSH-2.0-OpenSSH_9.2\r\n", "refused"],
])("rejects %j as %s", (response, cause) => {
  expect(decodeResponse(response)).toEqual({ events: [{ type: "rejected", cause }], body: "" });
});

test("rejects headers longer than 8192 bytes", () => {
  const response = `HTTP/1.1 200 OK\r\n${"Server: x\r\n".repeat(1000)}`;

  expect(decodeResponse(response).events).toEqual([{ type: "rejected", cause: "refused" }]);
});

test("removes chunk framing and chunk extensions", () => {
  const response = `${CHUNKED_HEADERS}A;name=value\r\n01234\r\n789\r\n2\r\nab\r\n0\r\n\r\n`;

  expect(decodeResponse(response)).toEqual({
    events: [STREAM, { type: "end" }],
    body: "01234\r\n789ab",
  });
});

test("does not count the framing of earlier chunks toward the length limit", () => {
  expect(decodeResponse(CHUNKED_HEADERS + "1\r\nx\r\n".repeat(5000)).body).toHaveLength(5000);
});

test("ends the body at an invalid chunk size", () => {
  expect(decodeResponse(`${CHUNKED_HEADERS}1\r\na\r\nzz\r\nb`)).toEqual({
    events: [STREAM, { type: "end" }],
    body: "a",
  });
});

test("gives the same result for any chunking of arbitrary bytes", () => {
  const headersArbitrary = fc.constantFrom(
    "",
    "ICY 200 OK\r\n",
    "HTTP/1.1 200 OK\r\n",
    CHUNKED_HEADERS,
  );
  const partArbitrary = fc.oneof(
    fc.constantFrom("\r\n", "3\r\nabc\r\n", "1f\r\n", "0\r\n"),
    fc.uint8Array().map((bytes) => String.fromCharCode(...bytes)),
  );
  fc.assert(
    fc.property(
      headersArbitrary,
      fc.array(partArbitrary),
      chunkSizesArbitrary,
      (headers, parts, lengths) => {
        const response = headers + parts.join("");

        expect(decodeResponse(response, lengths)).toEqual(decodeResponse(response));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
