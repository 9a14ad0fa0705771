import { router } from "expo-router";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HomeActions } from "@/components/home/home-actions";
import { LiveSpeedCard } from "@/components/home/live-speed-card";
import { RangeCard } from "@/components/home/range-card";
import { RangeStatistics } from "@/components/home/range-statistics";
import { RecentRuns } from "@/components/home/recent-runs";
import { NoVehicleNotice, SourceNotice } from "@/components/home/setup-notices";
import { VehicleSwitcher } from "@/components/home/vehicle-switcher";
import { Header, MenuButton } from "@/components/navigation/header";
import { CorrectionsNotice } from "@/components/ntrip/corrections-notice";
import { IconButton } from "@/components/ui/button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useActiveSource } from "@/hooks/use-active-source";
import { useActiveRange } from "@/hooks/use-range-presets";
import { useActiveVehicle } from "@/hooks/use-vehicles";

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const vehicle = useActiveVehicle();
  const range = useActiveRange();
  const source = useActiveSource(range);
  return (
    <Screen
      header={
        <Header
          leading={<MenuButton />}
          title={<VehicleSwitcher />}
          trailing={
            <IconButton
              icon={SatelliteDish}
              label={t("navigation.sensors")}
              onPress={() => router.navigate("/sensors")}
            />
          }
        />
      }
      footer={<HomeActions vehicle={vehicle} range={range} />}
    >
      <ScreenScrollView>
        {!vehicle && <NoVehicleNotice />}
        <SourceNotice source={source} />
        <LiveSpeedCard source={source} />
        {source.type === "sensor" && <CorrectionsNotice sensorId={source.sensor.id} />}
        <RangeCard range={range} />
        {vehicle && range && <RangeStatistics vehicleId={vehicle.id} range={range} />}
        {vehicle && <RecentRuns vehicleId={vehicle.id} />}
      </ScreenScrollView>
    </Screen>
  );
}
