import { createConfig } from "../../test/support/timing-samples";
import { parseOptions } from "./options";

test("uses the app's default settings", () => {
  expect(parseOptions(["--from", "0", "--to", "100", "run.csv"])).toEqual({
    filePaths: ["run.csv"],
    config: createConfig(0, 100),
  });
});

test("accepts a decimal comma and upper case", () => {
  const { config } = parseOptions(["--from", "0", "--to", "62,5", "--unit", "MPH", "run.csv"]);

  expect(config?.range).toEqual({ fromSpeed: 0, toSpeed: 62.5, unit: "mph" });
});

test.each([
  ["--from 0 --to 100", "usage:"],
  ["--from 0 run.csv", "--from and --to are required"],
  ["--from 50 --to 50 run.csv", "must differ"],
  ["--from 0 --to 401 run.csv", "at most 400 kmh"],
  ["--from 0 --to fast run.csv", '--to "fast"'],
  ["--from 0 --to 100 --smoothing 6 run.csv", '--smoothing "6"'],
  ["--from 0 --to 100 --source radar run.csv", '--source "radar"'],
])("rejects %j with %j", (commandLine, message) => {
  expect(() => parseOptions(commandLine.split(" "))).toThrow(message);
});
