import Share from "lucide-react-native/icons/share";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { RunWithTrace } from "@/database/queries/run-traces";
import { useShareImage } from "@/hooks/use-share-image";
import { CARD_WIDTH } from "./card-frame";
import { CardPreview } from "./card-preview";
import { ComparisonCard } from "./comparison-card";
import { RunCard } from "./run-card";

interface ShareViewProps {
  header: ReactNode;
  /** One run, or two to four to compare. */
  runs: RunWithTrace[];
}

export function ShareView({ header, runs }: ShareViewProps): ReactNode {
  const { t } = useTranslation();
  const captureRef = useRef<View>(null);
  const shareTask = useShareImage(captureRef, runs);
  const card = runs.length === 1 ? <RunCard run={runs[0]} /> : <ComparisonCard runs={runs} />;
  return (
    <View className="flex-1 overflow-hidden">
      {/* The captured copy lies under the opaque screen, so scaling and scrolling cannot affect it. */}
      <View
        ref={captureRef}
        aria-hidden
        collapsable={false}
        className="absolute"
        style={{ width: CARD_WIDTH }}
      >
        {card}
      </View>
      <Screen
        header={header}
        footer={
          <Button
            label={t("shareCard.share")}
            icon={Share}
            isBusy={shareTask.state.status === "running"}
            className="flex-1"
            onPress={shareTask.start}
          />
        }
      >
        <ScreenScrollView>
          <CardPreview>{card}</CardPreview>
          <Text variant="caption" className="text-center">
            {t("shareCard.privacy")}
          </Text>
        </ScreenScrollView>
      </Screen>
    </View>
  );
}
