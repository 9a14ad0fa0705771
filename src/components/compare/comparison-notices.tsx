import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import type { RunComparison } from "./build-comparison";
import { hasMixedValues } from "./comparison-notes";
import { listNoteMessages } from "./comparison-text";

/** Says why the runs have no time deltas, if they have none. */
export function NoDeltaNotice({ comparison }: { comparison: RunComparison }): ReactNode {
  const { t } = useTranslation();
  if (comparison.entries.length === 1) {
    return (
      <Notice
        icon={GitCompareArrows}
        tone="accent"
        title={t("compare.oneRunTitle")}
        message={t("compare.oneRunMessage")}
      />
    );
  }
  if (comparison.sharedRange) return null;
  const cause = hasMixedValues(comparison, "direction") ? "mixedDirections" : "noOverlap";
  return (
    <Notice
      icon={TriangleAlert}
      title={t(`compare.${cause}Title`)}
      message={t(`compare.${cause}Message`)}
    />
  );
}

export function NoteList({ comparison }: { comparison: RunComparison }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return listNoteMessages(comparison, formatter, t).map((message) => (
    <View key={message} className="flex-row gap-2 px-1.5">
      <Icon icon={Info} tone="label" size={16} />
      <Text variant="caption" className="flex-1">
        {message}
      </Text>
    </View>
  ));
}
