import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "@/components/navigation/failure-screens";
import { VehicleEditor } from "@/components/vehicles/vehicle-editor";
import { useVehicle } from "@/hooks/use-vehicles";

export default function EditVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // The editor keeps the vehicle that it opened, so it can still close itself after deleting it.
  const [vehicle] = useState(useVehicle(id));
  return vehicle ? (
    <VehicleEditor vehicle={vehicle} />
  ) : (
    <NotFoundScreen title={t("vehicle.notFound")} />
  );
}
