import { parseCsvTable } from "./csv-table";

function parseSpeeds(text: string): unknown[] {
  return parseCsvTable(text, ["speed_mps"]).map((row) => [row.timeMs, row.getNumber("speed_mps")]);
}

test.each([
  ["a clean file", "t_ms,speed_mps\n-40,0\n1200,2.5\n"],
  ["a byte order mark and CRLF", "\uFEFFt_ms,speed_mps\r\n-40,0\r\n1200,2.5\r\n"],
  ["mixed line ends", "t_ms,speed_mps\r\n-40,0\n1200,2.5\r"],
  ["empty rows", "\nt_ms,speed_mps\n-40,0\n,\n\n1200,2.5"],
  ["letter case and spaces", " T_MS , Speed mps\n-40, 0\n1200 ,2.5"],
  ["semicolons and decimal commas", "t_ms;speed_mps\n-40;0,0\n1200;2,5"],
  ["tabs", "t_ms\tspeed_mps\n-40\t0\n1200\t2.5"],
  ["reordered and extra columns", "speed_mps,note,t_ms\n0,parked,-40\n2.5,,1200"],
])("reads %s", (_, text) => {
  expect(parseSpeeds(text)).toEqual([
    [-40, 0],
    [1200, 2.5],
  ]);
});

test.each([
  ["", "the file is empty"],
  ["t_ms,speed\n0,1", "line 1: expected one speed_mps column in the header, got 0"],
  ["t_ms,speed_mps\n\n0,fast", 'line 3: speed_mps "fast" is not a number'],
  ["t_ms,speed_mps\n,1", "line 2: t_ms is empty"],
  ["t_ms,speed_mps\n0,2,5", "line 2: expected 2 cells, got 3"],
  ["t_ms;speed_mps\n1.200;2,5", 'line 2: t_ms "1.200" is ambiguous'],
])("rejects %j with %j", (text, message) => {
  expect(() => parseSpeeds(text)).toThrow(message);
});
