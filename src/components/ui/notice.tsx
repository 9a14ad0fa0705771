import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./button";
import { Card } from "./card";
import { IconTile } from "./icon";
import { Text } from "./text";
import type { TintTone } from "./tint";

interface NoticeProps {
  icon: LucideIcon;
  tone?: TintTone;
  title: string;
  message?: string;
  actions?: ButtonProps[];
}

/** A banner inside a screen's content. */
export function Notice({
  icon,
  tone = "warning",
  title,
  message,
  actions,
}: NoticeProps): ReactNode {
  return (
    <Card className="gap-3 p-3.5">
      <View accessible role="alert" className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="row">{title}</Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
      </View>
      {actions && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="outline"
              size="small"
              className="grow"
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
