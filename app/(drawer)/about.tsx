import Constants from "expo-constants";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Flag from "lucide-react-native/icons/flag";
import RadioTower from "lucide-react-native/icons/radio-tower";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Header, MenuButton } from "@/components/navigation/header";
import { Badge } from "@/components/ui/badge";
import { Card, CardGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Logo } from "@/components/ui/logo";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";

const PRIVACY_STATEMENTS = [
  { name: "noCollection", icon: ShieldCheck },
  { name: "onDevice", icon: CloudOff },
  { name: "network", icon: RadioTower },
] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("navigation.about")} leading={<MenuButton />} />}>
      <ScreenScrollView>
        <Card isHero className="items-center gap-2">
          <Logo size={72} />
          <Text variant="metric">{t("common.appName")}</Text>
          <Text tone="secondary" className="text-center">
            {t("about.tagline")}
          </Text>
          <Badge label={t("about.version", { version: Constants.expoConfig?.version })} />
        </Card>
        <SectionHeader title={t("about.privacy")} />
        <CardGroup>
          {PRIVACY_STATEMENTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              isPlain
              leading={<IconTile icon={icon} tone="accent" />}
              title={t(`about.${name}.title`)}
              subtitle={t(`about.${name}.message`)}
            />
          ))}
        </CardGroup>
        <SectionHeader title={t("about.legal")} />
        <CardGroup>
          <ListRow
            isPlain
            leading={<IconTile icon={Flag} tone="warning" />}
            title={t("about.safety")}
            subtitle={t("safety.closedCourse")}
          />
          <ListRow
            isPlain
            hasChevron
            leading={<IconTile icon={ScrollText} />}
            title={t("about.licenses")}
            onPress={() => router.navigate("/licenses")}
          />
        </CardGroup>
      </ScreenScrollView>
    </Screen>
  );
}
