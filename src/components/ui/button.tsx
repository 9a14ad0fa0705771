import { cva, type VariantProps } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { useColors } from "@/theme/theme-scope";
import type { ColorToken } from "@/theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";

const getButtonClasses = cva("flex-row items-center justify-center gap-2 active:opacity-70", {
  variants: {
    variant: {
      primary: "bg-primary",
      secondary: "border border-line bg-control",
      outline: "border border-lineStrong",
      destructive: "bg-destructive",
      link: "",
      disabled: "bg-pressed",
    },
    size: {
      regular: "min-h-[52px] rounded-card px-3 py-2",
      small: "min-h-11 rounded-input px-3.5 py-1.5",
    },
  },
});

type ButtonStyle = NonNullable<VariantProps<typeof getButtonClasses>["variant"]>;

const LABEL_TONES: Record<ButtonStyle, ColorToken> = {
  primary: "onPrimary",
  secondary: "content",
  outline: "content",
  destructive: "canvas",
  link: "accent",
  disabled: "secondary",
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<ButtonStyle, "disabled">;
  size?: "regular" | "small";
  icon?: LucideIcon;
  /** Shows only the icon; `label` remains the accessibility label. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLabelHidden,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { isTextLarge } = useLayout();
  // A large label needs the icon's width, or it breaks inside a word.
  const isIconVisible = !isBusy && (isLabelHidden || !isTextLarge);
  const style = isDisabled ? "disabled" : variant;
  const tone = LABEL_TONES[style];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={getButtonClasses({ variant: style, size, className })}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[tone]} />}
      {isIconVisible && icon && <Icon icon={icon} tone={tone} size={18} />}
      {!isLabelHidden && (
        <Text
          variant={size === "small" ? "body" : "row"}
          weight="semibold"
          tone={tone}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: ColorToken;
  /** Omits the round background, for use inside a row. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

const getIconButtonClasses = cva(
  "h-11 w-11 items-center justify-center rounded-full active:bg-pressed",
  {
    variants: {
      isPlain: { false: "border border-line bg-control" },
      isDisabled: { true: "opacity-40" },
    },
  },
);

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isPlain = false,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={getIconButtonClasses({ isPlain, isDisabled })}
    >
      <Icon icon={icon} tone={tone} />
    </Pressable>
  );
}
