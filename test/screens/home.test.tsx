import { act, fireEvent, screen } from "expo-router/testing-library";
import { updateSettings } from "@/database/queries/settings";
import { rangePresets, vehicles } from "@/database/schema";
import { createRampDrive } from "../../dev/simulator/drive";
import { selectRange } from "../support/driving";
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  navigateTo,
  pressButton,
  pressDialogButton,
  pressElement,
  typeText,
} from "../support/render-app";

let app;
beforeEach(async () => {
  app = await createTestApp();
});

describe("Home", () => {
  test("disables Start until a vehicle exists", async () => {
    await app.launch();

    expect(screen.getByText("Add your vehicle to start")).toBeVisible();
    expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  });

  test("waits for a fix before the first sample", async () => {
    await app.launch();

    expect(screen.getByText("Waiting for a fix")).toBeVisible();
  });

  test("shows the live speed with its accuracy", async () => {
    await app.launch();
    app.services.vehicle.startDrive(
      createRampDrive({ fromKmh: 42, toKmh: 50, accelerationMps2: 1 }),
    );

    await advanceTime(2100);

    expect(screen.getByTestId("live-speed")).toHaveTextContent("42");
    expect(screen.getByText("± 390 cm")).toBeVisible();
  });

  test("warns about the sample rate of phone GPS", async () => {
    await app.launch();

    await advanceTime(2100);

    expect(screen.getByText("Short range, low sample rate")).toBeVisible();
  });

  test("stops the GPS on another screen", async () => {
    await app.launch();

    await navigateTo("/vehicles");

    expect(app.services.location.getWatcherCount()).toBe(0);
  });

  test("requests location access when Start first needs it", async () => {
    await app.addVehicle();
    app.services.location.setAccess("undetermined");
    await app.launch();

    await pressButton("Start");

    expect(screen).toHavePathname("/live");
  });

  test.each([
    ["approximate", "Precise location is off"],
    ["servicesOff", "Location services are off"],
  ])("explains location access %s", async (access, expectedTitle) => {
    app.services.location.setAccess(access);

    await app.launch();

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test("notices a permission granted in the system settings", async () => {
    await app.addVehicle();
    app.services.location.setAccess("denied");
    await app.launch();

    app.services.location.setAccess("granted");
    await act(async () => app.services.appLifecycle.setState("active"));

    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });

  test("restarts a failed GPS watcher on Retry", async () => {
    await app.launch();
    await act(async () => app.services.location.failWatchers());

    await pressButton("Retry");

    expect(app.services.location.getWatcherCount()).toBe(1);
  });

  test("shows the safety notice only before the first run", async () => {
    await app.addVehicle();
    await updateSettings(app.database, { isSafetyNoticeAccepted: false });
    await app.launch();
    await pressButton("Start");
    await pressDialogButton("I understand");
    await pressButton("Cancel");

    await pressButton("Start");

    expect(screen).toHavePathname("/live");
  });

  test("shows the best and last complete times of the active range", async () => {
    const { id: vehicleId } = await app.addVehicle();
    await app.addRun({ vehicleId, durationMs: 5310, startedAt: "2027-01-01T10:00:00.000Z" });
    await app.addRun({ vehicleId, durationMs: 5560, startedAt: "2027-01-02T10:00:00.000Z" });
    await app.addRun({ vehicleId, durationMs: 2000, status: "aborted", abortReason: "reversal" });

    await app.launch();

    expect(screen.getByLabelText("Best: 5.31 s")).toBeVisible();
    expect(screen.getByLabelText("Last: 5.56 s")).toBeVisible();
  });

  test("switches the active vehicle", async () => {
    await app.addVehicle({ name: "Daily" });
    await app.addVehicle({ name: "Track car" });
    await app.launch();

    await pressButton("Switch vehicle, now Track car");
    await pressElement(screen.getByRole("radio", { name: /Daily/ }));

    expect(screen.getByRole("button", { name: "Switch vehicle, now Daily" })).toBeVisible();
  });
});

describe("Range picker", () => {
  beforeEach(async () => {
    await app.addVehicle();
  });

  test("saves a range typed with a decimal comma and full-width digits", async () => {
    await app.launch("/range");

    await typeText("From", "１２０");
    await typeText("To", " 62,5");
    await pressButton("Save");

    expect(screen.getByText("120–62.5 km/h, decel")).toBeVisible();
  });

  test("names the speed limit in the chosen unit", async () => {
    await app.launch("/range");

    await pressElement(screen.getByRole("radio", { name: "mph" }));
    await typeText("To", "250");

    expect(screen.getByText("Choose a speed from 0 to 248.5 mph.")).toBeVisible();
  });

  test("does not duplicate a saved range", async () => {
    await app.launch("/range");

    await pressButton("Save");

    expect(await app.database.$count(rangePresets)).toBe(4);
  });

  test("refuses a 21st preset", async () => {
    for (let toSpeed = 1; toSpeed <= 16; toSpeed++) await selectRange(app, 0, toSpeed);
    await app.launch("/range");

    await typeText("To", "300");

    expect(screen.getByText(/You can save up to 20 ranges/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("falls back to another preset when the active one is deleted", async () => {
    await app.launch("/range");

    await pressButton("Delete 0–100 km/h");
    await pressDialogButton("Delete");
    await pressButton("Close");

    expect(screen.getByText("80–120 km/h, accel")).toBeVisible();
  });
});

describe("Vehicles", () => {
  const readVehicles = () => app.database.select().from(vehicles);

  test("requires a name", async () => {
    await app.launch("/vehicle/new");

    await typeText("Name", "   ");
    await pressButton("Save");

    expect(screen.getByText("Give the vehicle a name.")).toBeVisible();
  });

  test("stores a mass typed in pounds as kilograms", async () => {
    await updateSettings(app.database, { unit: "mph" });
    await app.launch("/vehicle/new");

    await typeText("Name", "Track car");
    await typeText("Weight", "3,200");
    await pressButton("Save");

    expect((await readVehicles())[0].massKg).toBeCloseTo(1451.5, 1);
  });

  test("fills the make from a suggestion", async () => {
    const [suggestedMake] = app.services.vehicleSpecLookup.suggestMakes("");
    await app.launch("/vehicle/new");

    fireEvent(screen.getByLabelText("Make"), "focus");
    await pressButton(suggestedMake);

    expect(screen.getByLabelText("Make")).toHaveDisplayValue(suggestedMake);
  });

  test("saves one vehicle on a double tap", async () => {
    await app.launch("/vehicle/new");
    await typeText("Name", "Track car");

    const saveButton = screen.getByRole("button", { name: "Save" });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readVehicles()).toHaveLength(1);
  });

  test("asks before discarding typed text", async () => {
    await app.launch("/vehicle/new");
    await typeText("Name", "Track car");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });

  test("edits a vehicle", async () => {
    const { id } = await app.addVehicle();
    await app.launch(`/vehicle/${id}`);

    await typeText("Name", "Robert'); DROP TABLE runs;--");
    await pressButton("Save");

    expect(await readVehicles()).toMatchObject([{ id, name: "Robert'); DROP TABLE runs;--" }]);
  });

  test("falls back to another vehicle when the active one is deleted", async () => {
    await app.addVehicle({ name: "Daily" });
    const { id } = await app.addVehicle({ name: "Track car" });
    await app.launch(`/vehicle/${id}`);

    await pressButton("Delete vehicle");
    await pressDialogButton("Delete");

    expect(screen.getByRole("button", { name: "Switch vehicle, now Daily" })).toBeVisible();
  });
});
