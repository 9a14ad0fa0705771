import { screen } from "expo-router/testing-library";
import { runs } from "@/database/schema";
import { ACCELERATION_FEED, BRAKING_FEED } from "../../dev/scenarios";
import { driveRun, selectRange } from "../support/driving";
import { createTestApp, typeText } from "../support/render-app";

test("check 3: equal speeds show a validation error and disable Save", async () => {
  const app = await createTestApp();
  await app.launch("/range");

  await typeText("From", "100");
  await typeText("To", "100");

  expect(screen.getByText("Choose two different speeds.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("check 4: 0-100 km/h at 5 m/s² is saved as complete in 5.56 s over 77.2 m", async () => {
  const app = await createTestApp();
  await app.addVehicle();
  await app.launch();

  await driveRun(app, ACCELERATION_FEED);

  const [run] = await app.database.select().from(runs);
  expect(run.status).toBe("complete");
  expect(Math.abs(run.durationMs - 5556)).toBeLessThanOrEqual(20);
  expect(run.distanceM).toBeCloseTo(77.2, 1);
  expect(screen.getByTestId("run-time")).toHaveTextContent("5.56");
});

test("check 5: 100-0 km/h at 8 m/s² takes 3.47 s and is shown as decel", async () => {
  const app = await createTestApp();
  await app.addVehicle();
  await selectRange(app, 100, 0);
  await app.launch();

  await driveRun(app, BRAKING_FEED);

  expect(screen.getByTestId("run-time")).toHaveTextContent("3.47");
  expect(screen.getByText(/100–0 km\/h · decel/)).toBeVisible();
});

test("check 10: with location denied and no sensor, Start is disabled with two remedies", async () => {
  const app = await createTestApp();
  await app.addVehicle();
  app.services.location.setAccess("denied");

  await app.launch();

  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Pair a sensor" })).toBeVisible();
});
