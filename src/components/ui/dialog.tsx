import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope } from "@/theme/theme-scope";
import { Button, type ButtonProps } from "./button";
import { IconTile } from "./icon";
import { Text } from "./text";

interface DialogProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel(): void;
  children?: ReactNode;
}

/** A modal question. Render it conditionally: it is visible while mounted. */
export function Dialog({
  title,
  message,
  icon,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onCancel}
    >
      <ThemeScope className="flex-1">
        <View
          className="flex-1 bg-scrim"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow items-center justify-center p-5"
            >
              <View
                testID="dialog"
                className="w-full max-w-[400px] gap-3 rounded-sheet border border-lineStrong bg-card p-5"
              >
                {icon && (
                  <IconTile
                    icon={icon}
                    tone={confirm.variant === "destructive" ? "destructive" : "accent"}
                  />
                )}
                <Text variant="title" role="heading">
                  {title}
                </Text>
                {message ? <Text tone="secondary">{message}</Text> : null}
                {children}
                <View className="mt-2 flex-row flex-wrap gap-2.5">
                  <Button
                    label={cancelLabel ?? t("common.cancel")}
                    variant="secondary"
                    onPress={onCancel}
                    className="min-w-28 grow"
                  />
                  <Button className="min-w-28 grow" {...confirm} />
                </View>
              </View>
            </ScrollView>
          </KeyboardAvoidingView>
        </View>
      </ThemeScope>
    </Modal>
  );
}
