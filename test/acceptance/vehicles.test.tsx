import { screen } from "expo-router/testing-library";
import { runs, samples, vehicles } from "@/database/schema";
import { createTestApp, pressButton, pressDialogButton, typeText } from "../support/render-app";

test("check 2: a new vehicle appears in Vehicles and becomes active", async () => {
  const app = await createTestApp();
  await app.launch("/vehicles");

  await pressButton("Add vehicle");
  await typeText("Name", "Track car");
  await pressButton("Save");

  expect(screen.getByRole("radio", { name: /Track car/ })).toBeChecked();
});

test("check 12: deleting a vehicle also deletes its 3 runs", async () => {
  const app = await createTestApp();
  const { id: vehicleId } = await app.addVehicle();
  for (let index = 0; index < 3; index++) await app.addRun({ vehicleId });
  await app.launch("/vehicles");

  await pressButton("Edit Track car");
  await pressButton("Delete vehicle");
  expect(screen.getByText(/Its 3 runs will be deleted too/)).toBeVisible();
  await pressDialogButton("Delete");

  expect(screen.getByText("No vehicles yet")).toBeVisible();
  for (const table of [vehicles, runs, samples]) expect(await app.database.$count(table)).toBe(0);
});
