import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Badge } from "@/components/ui/badge";

interface GCurveToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The legend entry of the g curve, which also shows and hides it. */
export function GCurveToggle({ isOn, onChange }: GCurveToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="switch"
      aria-label={t("runDetail.gCurve")}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 min-w-11 justify-center px-1.5 active:opacity-70"
    >
      <Badge
        label={t("units.g")}
        tone={isOn ? "warning" : "secondary"}
        icon={isOn ? Eye : EyeOff}
      />
    </Pressable>
  );
}
