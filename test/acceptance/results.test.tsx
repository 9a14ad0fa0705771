import { screen, within } from "expo-router/testing-library";
import { vehicles } from "@/database/schema";
import { createTestApp, pressButton, pressElement } from "../support/render-app";

test("check 1: a fresh install has no runs and no vehicles", async () => {
  const app = await createTestApp();
  await app.launch();

  await pressButton("Results");

  expect(screen.getByText("No runs yet – start one from Home")).toBeVisible();
  expect(await app.database.$count(vehicles)).toBe(0);
});

test("check 7: filtering by a vehicle and 0–100 lists only the matching runs", async () => {
  const app = await createTestApp();
  for (const name of ["Track car", "Daily"]) {
    const { id: vehicleId } = await app.addVehicle({ name });
    await app.addRun({ vehicleId, name: `${name} short`, toSpeed: 100 });
    await app.addRun({ vehicleId, name: `${name} long`, toSpeed: 200 });
  }
  await app.launch("/results");
  const getRows = () => within(screen.getByTestId("run-list")).getAllByRole("button");
  expect(getRows()).toHaveLength(4);

  await pressButton("All vehicles");
  await pressElement(screen.getByRole("radio", { name: /Track car/ }));
  await pressButton("All ranges");
  await pressElement(screen.getByRole("radio", { name: /0–100 km\/h/ }));

  expect(getRows()).toHaveLength(1);
  expect(getRows()[0]).toHaveTextContent(/Track car short/);
});

test("check 9: a CSV export has the header and one row per sample, and is shared", async () => {
  const app = await createTestApp();
  const { id: vehicleId } = await app.addVehicle();
  const run = await app.addRun({ vehicleId });
  await app.launch("/results");

  await pressButton("Select runs");
  await pressElement(screen.getByRole("checkbox"));
  await pressButton("Export");
  await pressButton("Export as CSV");

  const { sharedFiles } = app.services.files;
  expect(sharedFiles).toMatchObject([{ mimeType: "text/csv" }]);
  const [header, ...rows] = Buffer.from(sharedFiles[0].bytes).toString().trimEnd().split(/\r?\n/);
  expect(header).toBe("t_ms,speed_mps,lat,lon,accuracy_cm");
  expect(rows).toHaveLength(run.sampleCount);
});
