import "@/global.css";
import { Stack, type ErrorBoundaryProps } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { RenderFailure } from "@/components/navigation/failure-screens";
import { AppProviders } from "@/providers/app-providers";
import { AppearanceProvider } from "@/providers/appearance-provider";

void preventAutoHideAsync();

/** Keeps Home below a screen that a link opens directly. */
export const unstable_settings = { anchor: "(drawer)" };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <RenderFailure {...props} />
    </AppearanceProvider>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      {/* iOS 26 starts the back gesture anywhere on the screen, where it would steal cursor drags. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(drawer)" />
        <Stack.Screen name="live" options={{ animation: "fade", gestureEnabled: false }} />
        <Stack.Screen name="range" options={{ animation: "slide_from_bottom" }} />
      </Stack>
    </AppProviders>
  );
}
