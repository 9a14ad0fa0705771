import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { useColors } from "@/theme/theme-scope";
import { COLORS } from "@/theme/tokens";
import { ListRow, type ListRowProps } from "./list-row";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "leading" | "isPlain"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so the control itself is hidden from touch and screen readers. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isOn}
            trackColor={{ false: colors.lineStrong, true: colors.primary }}
            thumbColor={COLORS.light.canvas}
            ios_backgroundColor={colors.lineStrong}
          />
        </View>
      }
      {...props}
    />
  );
}
