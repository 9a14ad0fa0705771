import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "@/components/runs/join-details";
import { Badge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { TintTone } from "@/components/ui/tint";
import { useLayout } from "@/hooks/use-layout";
import type { AccessoryFamily, Compatibility } from "./accessory-families";

const COMPATIBILITY_TONES: Record<Compatibility, TintTone> = {
  supported: "accent",
  unconfirmed: "warning",
  unsupported: "destructive",
};

export function AccessoryRow({ family }: { family: AccessoryFamily }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { id, icon, compatibility, products } = family;
  const tone = COMPATIBILITY_TONES[compatibility];
  return (
    <View accessible className="flex-row gap-3 p-3.5">
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 items-start gap-1">
        <Text variant="row">{t(`accessories.families.${id}.title`)}</Text>
        <Text variant="caption" tone="content">
          {joinDetails(products)}
        </Text>
        <Text variant="caption" className="mb-1">
          {t(`accessories.families.${id}.note`)}
        </Text>
        <Badge label={t(`accessories.compatibility.${compatibility}`)} tone={tone} />
      </View>
    </View>
  );
}
