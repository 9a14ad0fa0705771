import type { ComponentProps, ReactNode } from "react";
import { Text } from "@/components/ui/text";

/** Ignores the system font scale, so the image has the same layout on every phone. */
export function CardText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}
