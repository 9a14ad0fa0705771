import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
}

/** One of several mutually exclusive choices. */
export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      trailing={isSelected && <Icon icon={Check} tone="accent" />}
      {...props}
    />
  );
}
