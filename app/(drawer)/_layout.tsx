import { Drawer } from "expo-router/drawer";
import type { ReactNode } from "react";
import { DrawerMenu } from "@/components/navigation/drawer-menu";
import { useColors } from "@/theme/theme-scope";

export default function DrawerLayout(): ReactNode {
  const colors = useColors();
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        overlayColor: colors.scrim,
        drawerStyle: {
          width: 288,
          backgroundColor: colors.inset,
          borderRightColor: colors.line,
          borderRightWidth: 1,
        },
      }}
    />
  );
}
