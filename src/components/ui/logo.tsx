import type { ReactNode } from "react";
import { Image } from "react-native";

const CORNER_RADIUS_RATIO = 0.24;

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require("../../../assets/images/logo.png")}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
