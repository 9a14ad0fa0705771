import { zodResolver } from "@hookform/resolvers/zod";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useEffect, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DiscardGuard } from "@/components/navigation/discard-guard";
import { BackButton, Header, navigateBack } from "@/components/navigation/header";
import { Button, IconButton } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import type { VehicleWithRunCount } from "@/database/queries/vehicles";
import { useFormatter } from "@/hooks/use-formatter";
import { useSettings } from "@/hooks/use-settings";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { useDeleteVehicle, useSaveVehicle } from "@/hooks/use-vehicles";
import {
  createVehicleFormSchema,
  KILOGRAMS_PER_MASS_UNIT,
  type VehicleDetails,
} from "@/services/forms/vehicle-form";
import { VehicleFields } from "./vehicle-fields";

/** Edits `vehicle`, or adds a new one. */
export function VehicleEditor({ vehicle }: { vehicle?: VehicleWithRunCount }): ReactNode {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const massUnit = useSettings().unit === "kmh" ? "kg" : "lb";
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const deleteVehicle = useDeleteVehicle();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(createVehicleFormSchema(massUnit)),
    defaultValues: {
      name: vehicle?.name ?? "",
      year: vehicle?.year?.toString() ?? "",
      make: vehicle?.make ?? "",
      model: vehicle?.model ?? "",
      mass: vehicle?.massKg ? formatInput(vehicle.massKg / KILOGRAMS_PER_MASS_UNIT[massUnit]) : "",
      notes: vehicle?.notes ?? "",
    },
  });

  // Closing from an effect lets DiscardGuard switch off first.
  const isFinished = saveVehicle.isSuccess || deleteVehicle.isSuccess;
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  const submitDetails = useSingleFlight((details: VehicleDetails) =>
    saveVehicle.mutateAsync(details).catch(() => undefined),
  );

  function confirmDeletion(id: string): void {
    setIsDeleteDialogOpen(false);
    deleteVehicle.mutate(id);
  }

  return (
    <Screen
      header={
        <Header
          title={t(vehicle ? "vehicle.edit" : "vehicle.new")}
          leading={<BackButton />}
          trailing={
            vehicle && (
              <IconButton
                icon={Trash2}
                tone="destructive"
                label={t("vehicle.delete")}
                onPress={() => setIsDeleteDialogOpen(true)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t("common.save")}
          className="flex-1"
          isBusy={saveVehicle.isPending || deleteVehicle.isPending || isFinished}
          onPress={form.handleSubmit(submitDetails)}
        />
      }
    >
      <ScreenScrollView>
        <VehicleFields form={form} massUnit={massUnit} />
      </ScreenScrollView>
      <DiscardGuard isActive={form.formState.isDirty && !isFinished} />
      {vehicle && isDeleteDialogOpen && (
        <Dialog
          icon={Trash2}
          title={t("vehicle.deleteTitle", { name: vehicle.name })}
          message={
            vehicle.runCount > 0
              ? t("vehicle.deleteWithRuns", { count: vehicle.runCount })
              : t("vehicle.deleteWithoutRuns")
          }
          confirm={{
            label: t("common.delete"),
            variant: "destructive",
            onPress: () => confirmDeletion(vehicle.id),
          }}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
