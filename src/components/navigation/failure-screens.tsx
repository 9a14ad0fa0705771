import { router, type ErrorBoundaryProps } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/screen";
import { EmptyState, ErrorState } from "@/components/ui/screen-states";
import { BackButton, Header } from "./header";

interface StartupFailureProps {
  error: unknown;
  isDatabaseNewer: boolean;
  onRetry(): void;
}

export function StartupFailure({
  error,
  isDatabaseNewer,
  onRetry,
}: StartupFailureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t("errors.startupFailed")}
        message={t(isDatabaseNewer ? "errors.newerDatabase" : "errors.startupAdvice")}
        error={error}
        onRetry={onRetry}
      />
    </Screen>
  );
}

export function RenderFailure({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t("errors.unexpected")} error={error} onRetry={() => void retry()} />
    </Screen>
  );
}

/** For a route, run, vehicle or sensor that does not exist. */
export function NotFoundScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title="" leading={<BackButton />} />}>
      <EmptyState
        icon={SearchX}
        tone="secondary"
        title={title}
        action={{ label: t("navigation.goHome"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
