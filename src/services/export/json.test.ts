import { createTestRun, exportRecords, TEST_VEHICLE } from "../../../test/support/file-fixtures";

test.each([1, 3])("holds the run, vehicle, trace and samples of %i runs", async (runCount) => {
  const records = Array.from({ length: runCount }, () => createTestRun({ note: '"雨"\n\\' }));

  const { text } = await exportRecords("json", records);

  expect(JSON.parse(text)).toEqual({
    format: "splitline-export",
    version: 1,
    runs: records.map((record) => ({ ...record, vehicle: TEST_VEHICLE })),
  });
});
