import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View className="mt-2 min-h-5 flex-row items-center justify-between gap-3 px-0.5">
      <Text variant="overline" role="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
