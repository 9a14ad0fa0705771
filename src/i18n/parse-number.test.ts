import { parseDecimal, parseGroupedDecimal } from "./parse-number";

test.each(["62.5", "62,5", " 62.5 ", "６２．５", "６２，５", "６２。５"])(
  "parses %j as 62.5",
  (text) => {
    expect(parseDecimal(text)).toBe(62.5);
  },
);

test.each(["", " ", ".", "abc", "1e2", "0x10", "1.2.3", "6 0", "Infinity"])(
  "rejects %j",
  (text) => {
    expect(parseDecimal(text)).toBeNaN();
  },
);

test.each(["1450", "1,450", "1.450", "1 450", "1\u202F450", "1'450"])(
  "parses grouped %j as 1450",
  (text) => {
    expect(parseGroupedDecimal(text)).toBe(1450);
  },
);

test.each(["1,450.5", "1.450,5", "1450,5"])("keeps the fraction of grouped %j", (text) => {
  expect(parseGroupedDecimal(text)).toBe(1450.5);
});
