import type { ReactNode } from "react";
import { useLayout } from "@/hooks/use-layout";
import { estimateTextWidth } from "@/theme/text-width";
import { FONT_SIZES } from "@/theme/tokens";
import { Button, type ButtonProps } from "./button";

/** Padding, icon and gaps of one button. */
const BUTTON_OVERHEAD = 56;

interface ActionBarProps {
  leading: ButtonProps;
  primary: ButtonProps;
  trailing: ButtonProps;
}

/** A footer with the primary action between two others, which drop their labels when too wide. */
export function ActionBar({ leading, primary, trailing }: ActionBarProps): ReactNode {
  const { contentWidth, fontScale } = useLayout();
  const requiredWidth = [leading, primary, trailing].reduce(
    (width, { label }) =>
      width + BUTTON_OVERHEAD + estimateTextWidth(label, FONT_SIZES.row.size * fontScale),
    0,
  );
  const isLabelHidden = requiredWidth > contentWidth;
  const sideProps = {
    variant: "secondary",
    isLabelHidden,
    className: isLabelHidden ? "w-14" : "grow",
  } as const;
  return (
    <>
      <Button {...sideProps} {...leading} />
      <Button className="shrink grow-[3]" {...primary} />
      <Button {...sideProps} {...trailing} />
    </>
  );
}
