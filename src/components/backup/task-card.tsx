import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, IconTile } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { FieldError } from "@/components/ui/text-field";

interface TaskCardProps {
  icon: LucideIcon;
  title: string;
  explanation: string;
  action: ButtonProps;
  /** Replaces the action while the task runs. */
  progress?: { label: string; fraction: number; onCancel(): void };
  successMessage?: string;
  errorMessage?: string;
}

export function TaskCard({
  icon,
  title,
  explanation,
  action,
  progress,
  successMessage,
  errorMessage,
}: TaskCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="accent" />
        <Text variant="title" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="secondary">{explanation}</Text>
      {errorMessage && <FieldError message={errorMessage} />}
      {successMessage && (
        <View accessible role="alert" className="flex-row items-center gap-1.5">
          <Icon icon={CircleCheck} tone="accent" size={16} />
          <Text tone="accent" className="flex-1">
            {successMessage}
          </Text>
        </View>
      )}
      {progress ? (
        <>
          <Text variant="caption">{progress.label}</Text>
          <ProgressBar label={progress.label} fraction={progress.fraction} />
          <Button label={t("common.cancel")} variant="secondary" onPress={progress.onCancel} />
        </>
      ) : (
        <Button {...action} />
      )}
    </Card>
  );
}
