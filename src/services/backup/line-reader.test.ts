import { createMemoryDocument } from "../../../dev/files/memory-file-service";
import { CHUNK_BYTES, createLineReader, type Line } from "./line-reader";

async function readLines(text: string): Promise<Line[]> {
  const reader = createLineReader(createMemoryDocument("lines.txt", Buffer.from(text)), {});
  const lines = [];
  for (let line; (line = await reader.readLine(Infinity));) lines.push(line);
  return lines;
}

test.each(["\n", "\r\n", "\r"])("numbers lines that end with %j and skips blanks", async (end) => {
  expect(await readLines(`a${end}${end} \t${end}b`)).toEqual([
    { lineNumber: 1, text: "a" },
    { lineNumber: 4, text: "b" },
  ]);
});

test.each([1, 2, 3])("decodes a character with %i of 4 bytes in a chunk", async (byteCount) => {
  const text = `${"a".repeat(CHUNK_BYTES - byteCount)}🏁`;

  expect(await readLines(text)).toEqual([{ lineNumber: 1, text }]);
});

test("counts a CRLF that spans two chunks as one line ending", async () => {
  const lines = await readLines(`${"a".repeat(CHUNK_BYTES - 1)}\r\nb`);

  expect(lines[1]).toEqual({ lineNumber: 2, text: "b" });
});

test("returns the last line of a document that ends at a chunk boundary", async () => {
  expect(await readLines("a".repeat(CHUNK_BYTES))).toHaveLength(1);
});

test("stops reading a line that exceeds maxLength", async () => {
  const document = createMemoryDocument("lines.txt", Buffer.alloc(CHUNK_BYTES * 4, "a"));

  const line = await createLineReader(document, {}).readLine(100);

  expect(line?.text).toHaveLength(CHUNK_BYTES);
});
