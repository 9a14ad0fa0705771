import {
  deleteVehicle,
  insertActiveVehicle,
  updateVehicle,
  type VehicleWithRunCount,
} from "@/database/queries/vehicles";
import type { VehicleDetails } from "@/services/forms/vehicle-form";
import { useDatabaseMutation, usePreloadedQuery, type DatabaseMutation } from "./use-database";
import { useDeviceServices } from "./use-device-services";
import { useSettings } from "./use-settings";

export function useVehicles(): VehicleWithRunCount[] {
  return usePreloadedQuery("vehicles");
}

export function useVehicle(id: string | null): VehicleWithRunCount | undefined {
  return useVehicles().find((vehicle) => vehicle.id === id);
}

/** Falls back to the oldest vehicle when the active one was deleted. */
export function useActiveVehicle(): VehicleWithRunCount | undefined {
  const oldestVehicle = useVehicles().at(0);
  return useVehicle(useSettings().activeVehicleId) ?? oldestVehicle;
}

/** Updates the vehicle `id`. Without an id, adds a vehicle and makes it the active one. */
export function useSaveVehicle(id: string | undefined): DatabaseMutation<VehicleDetails> {
  const { clock, createId, vehicleSpecLookup } = useDeviceServices();
  return useDatabaseMutation((database, details: VehicleDetails) => {
    const { make, model } = details;
    const externalSpecId = make && model ? vehicleSpecLookup.findSpecId(make, model) : null;
    if (id) return updateVehicle(database, id, { ...details, externalSpecId });
    const createdAt = new Date(clock.getEpochMs()).toISOString();
    return insertActiveVehicle(database, { ...details, externalSpecId, id: createId(), createdAt });
  });
}

export function useDeleteVehicle(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteVehicle);
}
