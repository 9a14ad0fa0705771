import type { ReactNode } from "react";
import { VehicleEditor } from "@/components/vehicles/vehicle-editor";

export default function NewVehicleScreen(): ReactNode {
  return <VehicleEditor />;
}
