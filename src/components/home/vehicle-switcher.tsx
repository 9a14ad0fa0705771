import { router, type Href } from "expo-router";
import CarFront from "lucide-react-native/icons/car-front";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon, IconTile } from "@/components/ui/icon";
import { OptionRow } from "@/components/ui/option-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { describeVehicle } from "@/components/vehicles/describe-vehicle";
import { useUpdateSettings } from "@/hooks/use-settings";
import { useActiveVehicle, useVehicles } from "@/hooks/use-vehicles";

/** The pill in Home's header. It opens a sheet of vehicles, or the form when there is none. */
export function VehicleSwitcher(): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const activeVehicle = useActiveVehicle();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openScreen(href: Href): void {
    setIsSheetOpen(false);
    router.navigate(href);
  }

  function selectVehicle(activeVehicleId: string): void {
    setIsSheetOpen(false);
    updateSettings.mutate({ activeVehicleId });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={
          activeVehicle
            ? t("home.switchVehicle", { name: activeVehicle.name })
            : t("home.noVehicle")
        }
        onPress={() => (activeVehicle ? setIsSheetOpen(true) : openScreen("/vehicle/new"))}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 rounded-full border border-lineStrong bg-control px-4 active:bg-pressed"
      >
        <Icon icon={CarFront} tone={activeVehicle ? "accent" : "secondary"} size={18} />
        <Text
          variant="row"
          tone={activeVehicle ? "content" : "secondary"}
          numberOfLines={1}
          className="flex-1"
        >
          {activeVehicle?.name ?? t("home.noVehicle")}
        </Text>
        <Icon icon={activeVehicle ? ChevronDown : Plus} tone="secondary" size={18} />
      </Pressable>
      <Sheet
        title={t("home.activeVehicle")}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {vehicles.map((vehicle) => (
          <OptionRow
            key={vehicle.id}
            title={vehicle.name}
            subtitle={describeVehicle(vehicle, t)}
            leading={
              <IconTile icon={CarFront} tone={vehicle === activeVehicle ? "accent" : "secondary"} />
            }
            isSelected={vehicle === activeVehicle}
            onPress={() => selectVehicle(vehicle.id)}
          />
        ))}
        <View className="mt-1 flex-row flex-wrap gap-2">
          <Button
            label={t("vehicle.add")}
            icon={Plus}
            variant="secondary"
            className="grow"
            onPress={() => openScreen("/vehicle/new")}
          />
          <Button
            label={t("home.manageVehicles")}
            variant="secondary"
            className="grow"
            onPress={() => openScreen("/vehicles")}
          />
        </View>
      </Sheet>
    </>
  );
}
