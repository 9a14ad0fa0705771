import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen, within } from "expo-router/testing-library";
import { insertRunRecord } from "@/database/queries/run-records";
import { updateSettings } from "@/database/queries/settings";
import { insertActiveVehicle } from "@/database/queries/vehicles";
import type { Run, Vehicle } from "@/database/schema";
import { DeviceServicesContext } from "@/services/device-services";
import { openMemoryConnection, openMemoryDatabase } from "./memory-database";
import { createLinearRunRecord, createVehicle } from "./run-fixtures";
import { createTestServices } from "./test-services";

/** Effects and renders run between steps, as they would between real samples. */
const TIME_STEP_MS = 250;

export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, remainingMs)));
  }
}

/** Lets pending queries, writes and navigation finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round++) await advanceTime(1);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.getByRole("button", { name }));
}

export async function pressDialogButton(name: string | RegExp) {
  await pressElement(within(screen.getByTestId("dialog")).getByRole("button", { name }));
}

export async function navigateTo(path: string) {
  act(() => router.navigate(path));
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Prepares a fresh install. Add data and adjust the stand-ins, then call `launch`. */
export async function createTestApp(options?: Parameters<typeof createTestServices>[1]) {
  // sql.js needs real timers to load; renderRouter switches to fake ones.
  jest.useRealTimers();
  const connection = await openMemoryConnection();
  const database = await openMemoryDatabase(connection);
  const services = createTestServices(database, options);

  return {
    connection,
    database,
    services,
    /** Adds the active vehicle, for a user who has already accepted the safety notice. */
    async addVehicle(overrides?: Partial<Vehicle>) {
      const vehicle = createVehicle(overrides);
      await insertActiveVehicle(database, vehicle);
      await updateSettings(database, { isSafetyNoticeAccepted: true });
      return vehicle;
    },
    async addRun(overrides: Partial<Run> & { vehicleId: string }) {
      const record = createLinearRunRecord(overrides);
      await insertRunRecord(database, record);
      return record.run;
    },
    /** Mounts the real routes. */
    async launch(initialUrl = "/") {
      renderRouter("./app", {
        initialUrl,
        wrapper: ({ children }) => (
          <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
        ),
      });
      await flushUpdates();
    },
  };
}
