import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "@/components/runs/join-details";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { useRunState } from "@/hooks/use-live-run";
import type { RunSetup } from "@/store/run-store";

function SourceCaption({ setup }: { setup: RunSetup }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getAccuracy } = useFormatter();
  const accuracy = useRunState(({ accuracyCm }) =>
    accuracyCm === null ? null : formatQuantity(getAccuracy(accuracyCm)),
  );
  return (
    <Text variant="caption" numberOfLines={1}>
      {joinDetails([
        setup.vehicle.name,
        t(`sources.${setup.config.source}`),
        accuracy && t("signal.accuracy", { value: accuracy }),
      ])}
    </Text>
  );
}

export function LiveHeader({ setup, status }: { setup: RunSetup; status?: ReactNode }): ReactNode {
  const { formatRange } = useFormatter();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <View className="flex-1">
        <Text variant="title" role="heading">
          {formatRange(setup.config.range)}
        </Text>
        <SourceCaption setup={setup} />
      </View>
      {status}
    </View>
  );
}
