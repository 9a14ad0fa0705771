import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/ui/dialog";

interface DiscardGuardProps {
  /** True while leaving the screen would lose something. */
  isActive: boolean;
  title?: string;
  message?: string;
}

/** Asks for confirmation before any navigation, gesture or back button removes the screen. */
export function DiscardGuard({ isActive, title, message }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      title={title ?? t("discard.title")}
      message={message ?? t("discard.message")}
      onCancel={() => setBlockedAction(null)}
      confirm={{
        label: t("discard.confirm"),
        variant: "destructive",
        onPress() {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
    />
  );
}
