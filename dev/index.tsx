import "@expo/metro-runtime";
import "./preview.css";
import { registerRootComponent } from "expo";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AppRoot } from "@/root";
import { createDevEnvironment, type DevEnvironment } from "./dev-environment";
import { DevPanel } from "./panel/dev-panel";
import { createPanelSections } from "./panel/panel-sections";

declare global {
  /** Lets browser tests and the screenshot script control the simulation. */
  var splitlineDev: DevEnvironment & { router: typeof router };
}

const environment = createDevEnvironment();
const panelSections = createPanelSections(environment);
globalThis.splitlineDev = { ...environment, router };

function DevRoot(): ReactNode {
  const { launchCount, isPanelVisible } = useStore(environment.store);
  return (
    <SafeAreaProvider>
      <View style={{ flex: 1, overflow: "hidden" }}>
        <AppRoot key={launchCount} services={environment.services} />
      </View>
      {isPanelVisible && <DevPanel sections={panelSections} />}
    </SafeAreaProvider>
  );
}

registerRootComponent(DevRoot);
