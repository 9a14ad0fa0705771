import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { getErrorCause } from "@/services/error-cause";
import { useColors } from "@/theme/theme-scope";
import { Button, type ButtonProps } from "./button";
import { IconTile } from "./icon";
import { Text } from "./text";
import type { TintTone } from "./tint";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: TintTone;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills the body of a `Screen`. */
export function EmptyState({
  icon,
  tone = "accent",
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6">
      <IconTile icon={icon} tone={tone} isLarge />
      <Text variant="title" role="heading" className="mt-2 max-w-80 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {children}
      {action && <Button className="mt-3 min-w-48" {...action} />}
    </ScrollView>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  title?: string;
  message?: string;
}

export function ErrorState({ error, onRetry, title, message }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="destructive"
      title={title ?? t("errors.loadFailed")}
      message={message ?? t("errors.dataIsSafe")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    >
      <Text variant="caption" weight="mono" selectable className="mt-1 max-w-80 text-center">
        {getErrorCause(error)}
      </Text>
    </EmptyState>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-1 items-center justify-center p-8">
      <ActivityIndicator aria-label={t("common.loading")} color={colors.label} />
    </View>
  );
}
