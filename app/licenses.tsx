import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BackButton, Header } from "@/components/navigation/header";
import { joinDetails } from "@/components/runs/join-details";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SCREEN_PADDING } from "@/theme/tokens";
import licenses from "../assets/licenses.json";

export default function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState(licenses.packages[0]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen header={<Header title={t("about.licenses")} leading={<BackButton />} />}>
      <FlashList
        data={licenses.packages}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 }}
        renderItem={({ item }) => (
          <View className="pb-2">
            <ListRow
              hasChevron
              title={item.name}
              subtitle={joinDetails([item.version, item.license])}
              onPress={() => {
                setSelectedPackage(item);
                setIsSheetOpen(true);
              }}
            />
          </View>
        )}
      />
      <Sheet
        title={selectedPackage.name}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text variant="caption" selectable className="px-1">
          {[selectedPackage.copyright, licenses.texts[selectedPackage.textIndex]]
            .filter(Boolean)
            .join("\n\n")}
        </Text>
      </Sheet>
    </Screen>
  );
}
