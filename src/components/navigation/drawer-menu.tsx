import type { DrawerContentComponentProps } from "expo-router/drawer";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import Cable from "lucide-react-native/icons/cable";
import CarFront from "lucide-react-native/icons/car-front";
import Gauge from "lucide-react-native/icons/gauge";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import Info from "lucide-react-native/icons/info";
import List from "lucide-react-native/icons/list";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";

const MENU_ENTRIES = [
  { routeName: "index", labelKey: "navigation.home", icon: Gauge },
  { routeName: "results", labelKey: "navigation.results", icon: List },
  { routeName: "compare", labelKey: "navigation.compare", icon: GitCompareArrows },
  { routeName: "vehicles", labelKey: "navigation.vehicles", icon: CarFront },
  { routeName: "sensors", labelKey: "navigation.sensors", icon: Bluetooth },
  { routeName: "accessories", labelKey: "navigation.accessories", icon: Cable },
  { routeName: "settings", labelKey: "navigation.settings", icon: Settings },
  { routeName: "about", labelKey: "navigation.about", icon: Info },
] as const;

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const activeRouteName = state.routes[state.index].name;
  return (
    <View
      className="flex-1"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <ScrollView contentContainerClassName="grow gap-1 p-3">
        <View className="mb-3 flex-row items-center gap-3 px-2 py-2">
          <Logo size={40} />
          <Text variant="metric">{t("common.appName")}</Text>
        </View>
        {MENU_ENTRIES.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
          ({ routeName, labelKey, icon }) => {
            const isActive = routeName === activeRouteName;
            return (
              <Pressable
                key={routeName}
                role="menuitem"
                aria-selected={isActive}
                onPress={() => {
                  navigation.navigate(routeName);
                  navigation.closeDrawer();
                }}
                className={`min-h-12 flex-row items-center gap-3.5 rounded-input px-3.5 active:bg-pressed ${isActive ? "bg-accentTint" : ""}`}
              >
                <Icon icon={icon} tone={isActive ? "accent" : "secondary"} />
                <Text variant="row" tone={isActive ? "content" : "secondary"} className="flex-1">
                  {t(labelKey)}
                </Text>
              </Pressable>
            );
          },
        )}
        <View className="grow" />
        <Text variant="overline" className="p-3 text-center">
          {t("navigation.privacyPromise")}
        </Text>
      </ScrollView>
    </View>
  );
}
