import { cva } from "class-variance-authority";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import type { ColorToken } from "@/theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";

const getRowClasses = cva("flex-row items-center overflow-hidden", {
  variants: {
    isPlain: { false: "rounded-card border bg-card" },
    isHighlighted: { true: "border-accent", false: "border-line" },
  },
});

export interface ListRowProps extends Omit<PressableProps, "children" | "className" | "style"> {
  title: string;
  titleTone?: ColorToken;
  subtitle?: string;
  /** Badges that follow the title. */
  badges?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control with its own press handler, placed outside the row's press area. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Omits the card, for use inside a `CardGroup` or a sheet. */
  isPlain?: boolean;
  isHighlighted?: boolean;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  badges,
  leading,
  trailing,
  action,
  hasChevron,
  isPlain = false,
  isHighlighted = false,
  ...pressableProps
}: ListRowProps): ReactNode {
  const { isTextLarge } = useLayout();
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text
            variant="row"
            tone={titleTone}
            numberOfLines={isTextLarge ? undefined : 2}
            className="shrink"
          >
            {title}
          </Text>
          {badges}
        </View>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} tone="label" size={18} />}
    </>
  );
  const contentClasses = "min-h-14 flex-1 flex-row items-center gap-3 px-3.5 py-3";
  return (
    <View className={getRowClasses({ isPlain, isHighlighted })}>
      {pressableProps.onPress ? (
        <Pressable
          role="button"
          className={`${contentClasses} active:bg-pressed`}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {action && <View className="flex-row items-center pr-2">{action}</View>}
    </View>
  );
}
