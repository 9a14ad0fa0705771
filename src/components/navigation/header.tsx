import { router, useNavigation } from "expo-router";
import { DrawerActions } from "expo-router/react-navigation";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Menu from "lucide-react-native/icons/menu";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

/** Goes to the previous screen, or to Home when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function MenuButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Menu}
      label={t("navigation.openMenu")}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t("common.back")} onPress={navigateBack} />;
}

export function CloseButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={X} label={t("common.close")} onPress={navigateBack} />;
}

interface HeaderProps {
  /** A string is shown as the centered title. */
  title: ReactNode;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leading, trailing }: HeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 px-4 pb-2 pt-2">
      {leading}
      {typeof title === "string" ? (
        <Text variant="title" role="heading" numberOfLines={2} className="flex-1 text-center">
          {title}
        </Text>
      ) : (
        title
      )}
      {trailing ?? <View className="w-11" />}
    </View>
  );
}
