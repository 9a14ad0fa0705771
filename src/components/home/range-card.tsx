import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { Icon, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { RangePreset } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";

export function RangeCard({ range }: { range: RangePreset | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate("/range")}
      className="flex-row items-center gap-3 rounded-card border border-line bg-card p-3.5 active:bg-pressed"
    >
      <IconTile {...DIRECTION_STYLES[range?.direction ?? "accel"]} />
      <View className="flex-1">
        <Text variant="overline">{t("home.range")}</Text>
        <Text variant="title">
          {range
            ? t("home.rangeWithDirection", {
                range: formatRange(range),
                direction: t(`directions.${range.direction}`),
              })
            : t("home.chooseRange")}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="label" size={18} />
    </Pressable>
  );
}
