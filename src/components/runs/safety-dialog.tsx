import Eye from "lucide-react-native/icons/eye";
import Flag from "lucide-react-native/icons/flag";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dialog } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { SafetyNotice } from "@/hooks/use-safety-notice";

const SAFETY_RULES = [
  { icon: Flag, textKey: "safety.closedCourse" },
  { icon: Smartphone, textKey: "safety.mountedPhone" },
  { icon: Eye, textKey: "safety.handsFree" },
] as const;

export function SafetyDialog({ notice }: { notice: SafetyNotice }): ReactNode {
  const { t } = useTranslation();
  if (!notice.isOpen) return null;
  return (
    <Dialog
      icon={ShieldCheck}
      title={t("safety.title")}
      confirm={{ label: t("safety.accept"), onPress: notice.accept }}
      onCancel={notice.cancel}
    >
      {SAFETY_RULES.map(({ icon, textKey }) => (
        <View key={textKey} className="flex-row gap-3">
          <Icon icon={icon} tone="accent" />
          <Text tone="secondary" className="flex-1">
            {t(textKey)}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}
