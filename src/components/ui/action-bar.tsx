import type { ReactNode } from "react";
import { useLayout } from "@/hooks/use-layout";
import { Button, type ButtonProps } from "./button";

/** Average width of a Latin character in a button label; a CJK character counts as two. */
const CHARACTER_WIDTH = 8;
/** Padding, icon and gaps of one button. */
const BUTTON_OVERHEAD = 56;
const FIRST_CJK_CODE_POINT = 0x2e80;

interface ActionBarProps {
  leading: ButtonProps;
  primary: ButtonProps;
  trailing: ButtonProps;
}

function estimateButtonWidth(label: string, fontScale: number): number {
  const wideCharacters = [...label].filter(
    (character) => character.charCodeAt(0) >= FIRST_CJK_CODE_POINT,
  );
  return BUTTON_OVERHEAD + (label.length + wideCharacters.length) * CHARACTER_WIDTH * fontScale;
}

/** A footer with the primary action between two others, which drop their labels when too wide. */
export function ActionBar({ leading, primary, trailing }: ActionBarProps): ReactNode {
  const { contentWidth, fontScale } = useLayout();
  const requiredWidth = [leading, primary, trailing].reduce(
    (width, { label }) => width + estimateButtonWidth(label, fontScale),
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
