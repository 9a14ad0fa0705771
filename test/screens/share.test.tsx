import { act, fireEvent, screen } from "expo-router/testing-library";
import type { Run } from "@/database/schema";
import { createTestApp, flushUpdates, pressButton } from "../support/render-app";

async function launchShare(...runs: Partial<Run>[]) {
  const app = await createTestApp();
  const { id: vehicleId } = await app.addVehicle();
  const runIds = [];
  for (const run of runs) runIds.push((await app.addRun({ vehicleId, ...run })).id);
  await app.launch(`/share?runIds=${runIds.join(",")}`);
  return app;
}

test("a run's card shows its result, uncertainty, vehicle, split, source and date", async () => {
  await launchShare({});

  // The result is both the headline and the last split.
  expect(screen.getAllByText("5.56")).toHaveLength(2);
  for (const text of ["± 0.04", "Track car", "2.22", "GNSS", "10 Jan 2027", "Splitline"]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test("omits an unknown uncertainty", async () => {
  await launchShare({ uncertaintyMs: null });

  expect(screen.queryByText(/±/)).toBeNull();
});

test("an aborted run's card gives the reason and the speed reached", async () => {
  await launchShare({ status: "aborted", abortReason: "disconnect" });

  expect(screen.getByText("Run aborted: Sensor disconnected")).toBeVisible();
  expect(screen.getByText("Speed reached")).toBeVisible();
});

test("a comparison's card shows the delta against the first run", async () => {
  await launchShare({ durationMs: 6040 }, { durationMs: 5560 });

  expect(screen.getByText("−0.48 s")).toBeVisible();
});

test("Share opens the share sheet with a PNG", async () => {
  const { services } = await launchShare({});

  await pressButton("Share");

  expect(services.files.sharedFiles).toMatchObject([{ mimeType: "image/png" }]);
});

test("a double tap shares one file", async () => {
  const { services } = await launchShare({});
  const button = screen.getByRole("button", { name: "Share" });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();

  expect(services.files.sharedFiles).toHaveLength(1);
});

test.each([
  [
    "captureFailed",
    ({ viewCapture }) => jest.spyOn(viewCapture, "capturePng").mockRejectedValue(new Error()),
    /^Couldn’t create the image/,
  ],
  ["writeFailed", ({ files }) => files.setMaxFileSize(0), /^Couldn’t save the image/],
  ["shareUnavailable", ({ files }) => files.setShareAvailable(false), /^Couldn’t open the share/],
])("names the cause %s", async (_, injectFailure, expectedMessage) => {
  const { services } = await launchShare({});
  injectFailure(services);

  await pressButton("Share");

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test("a deleted run shows the not-found screen", async () => {
  const app = await createTestApp();

  await app.launch("/share?runIds=deleted");

  expect(screen.getByText("This run was deleted")).toBeVisible();
});
