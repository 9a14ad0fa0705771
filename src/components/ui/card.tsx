import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

interface CardProps extends ViewProps {
  /** The top card of a screen has a larger radius and padding. */
  isHero?: boolean;
}

export function Card({ isHero, className, ...props }: CardProps): ReactNode {
  const shapeClasses = isHero ? "rounded-sheet p-5" : "rounded-card p-4";
  return (
    <View className={twMerge("border border-line bg-card", shapeClasses, className)} {...props} />
  );
}

/** A card whose children are rows, separated by hairlines. */
export function CardGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="overflow-hidden p-0">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="mx-3.5 h-px bg-line" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
