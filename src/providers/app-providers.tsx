import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { StartupFailure } from "@/components/navigation/failure-screens";
import { ToastHost } from "@/components/ui/toast-host";
import { AppRuntimeContext } from "@/hooks/use-app-runtime";
import { useDeviceServices } from "@/hooks/use-device-services";
import { useSettings } from "@/hooks/use-settings";
import { NewerDatabaseError } from "@/database/migrate";
import { useAppFonts } from "@/theme/use-app-fonts";
import { createAppRuntime, type AppRuntime } from "./app-runtime";
import { AppearanceProvider } from "./appearance-provider";

type Startup =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "ready"; runtime: AppRuntime };

function useStartup(): { startup: Startup; retry(): void } {
  const services = useDeviceServices();
  const [startup, setStartup] = useState<Startup>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    createAppRuntime(services).then(
      (runtime) => isCurrent && setStartup({ status: "ready", runtime }),
      (error: unknown) => isCurrent && setStartup({ status: "failed", error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, attemptCount]);

  return { startup, retry: () => setAttemptCount((count) => count + 1) };
}

function SettingsProviders({ children }: { children: ReactNode }): ReactNode {
  const { system } = useDeviceServices();
  const { theme, language, unit } = useSettings();
  useEffect(() => system.applyTheme(theme), [system, theme]);
  return (
    <AppearanceProvider theme={theme} language={language} unit={unit}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </AppearanceProvider>
  );
}

function RuntimeProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactNode {
  useEffect(() => runtime.start(), [runtime]);
  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          {/* Preloading can flash the iOS keyboard at launch. */}
          <KeyboardProvider preload={false}>
            <SettingsProviders>{children}</SettingsProviders>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppRuntimeContext>
  );
}

/** Opens the database behind the splash screen, then provides everything that screens use. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const areFontsSettled = useAppFonts();
  const { startup, retry } = useStartup();
  const isLoading = !areFontsSettled || startup.status === "loading";

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.status === "ready")
    return <RuntimeProviders runtime={startup.runtime}>{children}</RuntimeProviders>;
  return (
    <AppearanceProvider>
      <StartupFailure
        error={startup.error}
        isDatabaseNewer={startup.error instanceof NewerDatabaseError}
        onRetry={retry}
      />
    </AppearanceProvider>
  );
}
