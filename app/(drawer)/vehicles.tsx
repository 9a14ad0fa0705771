import { router } from "expo-router";
import CarFront from "lucide-react-native/icons/car-front";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Header, MenuButton } from "@/components/navigation/header";
import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { OptionRow } from "@/components/ui/option-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/screen-states";
import { Text } from "@/components/ui/text";
import { describeVehicle } from "@/components/vehicles/describe-vehicle";
import { useUpdateSettings } from "@/hooks/use-settings";
import { useActiveVehicle, useVehicles } from "@/hooks/use-vehicles";

export default function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const activeVehicle = useActiveVehicle();
  const updateSettings = useUpdateSettings();
  return (
    <Screen
      header={<Header title={t("navigation.vehicles")} leading={<MenuButton />} />}
      footer={
        <Button
          label={t("vehicle.add")}
          icon={Plus}
          className="flex-1"
          onPress={() => router.navigate("/vehicle/new")}
        />
      }
    >
      {vehicles.length === 0 ? (
        <EmptyState
          icon={CarFront}
          title={t("vehicle.emptyTitle")}
          message={t("home.addVehicleMessage")}
        />
      ) : (
        <ScreenScrollView>
          {vehicles.map((vehicle) => {
            const isActive = vehicle === activeVehicle;
            return (
              <OptionRow
                key={vehicle.id}
                title={vehicle.name}
                subtitle={describeVehicle(vehicle, t)}
                badges={isActive && <Badge label={t("vehicle.active")} tone="accent" />}
                leading={<IconTile icon={CarFront} tone={isActive ? "accent" : "secondary"} />}
                trailing={null}
                isSelected={isActive}
                onPress={() => updateSettings.mutate({ activeVehicleId: vehicle.id })}
                action={
                  <IconButton
                    icon={Pencil}
                    tone="secondary"
                    isPlain
                    label={t("vehicle.editLabel", { name: vehicle.name })}
                    onPress={() => router.navigate(`/vehicle/${vehicle.id}`)}
                  />
                }
              />
            );
          })}
          {vehicles.length > 1 && (
            <Text variant="caption" className="mt-1 text-center">
              {t("vehicle.selectHint")}
            </Text>
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
