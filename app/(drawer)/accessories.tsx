import { router } from "expo-router";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACCESSORY_GROUPS } from "@/components/accessories/accessory-families";
import { AccessoryRow } from "@/components/accessories/accessory-row";
import { Header, MenuButton } from "@/components/navigation/header";
import { Button } from "@/components/ui/button";
import { Card, CardGroup } from "@/components/ui/card";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";

export default function AccessoriesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t("navigation.accessories")} leading={<MenuButton />} />}
      footer={
        <Button
          label={t("home.pairSensor")}
          icon={Bluetooth}
          className="flex-1"
          onPress={() => router.navigate("/sensors")}
        />
      }
    >
      <ScreenScrollView>
        <Card isHero className="gap-2">
          <Text variant="title" role="heading">
            {t("accessories.title")}
          </Text>
          <Text tone="secondary">{t("accessories.message")}</Text>
          <Text variant="caption">{t("accessories.disclaimer")}</Text>
        </Card>
        {ACCESSORY_GROUPS.map(({ id, families }) => (
          <Fragment key={id}>
            <SectionHeader title={t(`accessories.groups.${id}.title`)} />
            <Text tone="secondary" className="px-0.5">
              {t(`accessories.groups.${id}.message`)}
            </Text>
            <CardGroup>
              {families.map((family) => (
                <AccessoryRow key={family.id} family={family} />
              ))}
            </CardGroup>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
