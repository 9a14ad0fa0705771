import type { View } from "react-native";
import { createFakeViewCapture } from "../../../dev/files/fake-view-capture";
import { createMemoryFileService } from "../../../dev/files/memory-file-service";
import { createTestRun } from "../../../test/support/file-fixtures";
import { shareImage } from "./share-image";

function createShareOptions(view: View | null) {
  return {
    files: createMemoryFileService(),
    viewCapture: createFakeViewCapture(),
    viewRef: { current: view },
    runs: [{ ...createTestRun().run, vehicleName: "Track car" }],
  };
}

test("shares the captured view as a PNG file named after the run", async () => {
  const options = createShareOptions({} as View);

  await shareImage(options);

  expect(options.files.sharedFiles).toEqual([
    {
      name: expect.stringMatching(/_Track-car_0-100kmh\.png$/),
      mimeType: "image/png",
      bytes: await options.viewCapture.capturePng(options.viewRef),
    },
  ]);
});

test("fails with captureFailed when the view is not mounted", async () => {
  expect(await shareImage(createShareOptions(null))).toEqual({
    status: "failed",
    failure: { cause: "captureFailed" },
  });
});
