import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";

export const DIRECTION_STYLES = {
  accel: { icon: TrendingUp, tone: "accent" },
  decel: { icon: TrendingDown, tone: "braking" },
} as const;
