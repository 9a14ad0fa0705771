import type { ReactNode } from "react";
import { View } from "react-native";

/** The weakest signal that fills each bar. BLE links become unreliable below about −90 dBm. */
const BARS = [
  { minRssiDbm: -90, height: 5 },
  { minRssiDbm: -80, height: 8 },
  { minRssiDbm: -70, height: 11 },
  { minRssiDbm: -60, height: 14 },
];

/** Decorative: the row states the signal strength in dBm. */
export function SignalBars({ rssiDbm }: { rssiDbm: number }): ReactNode {
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {BARS.map(({ minRssiDbm, height }) => (
        <View
          key={minRssiDbm}
          className={`w-1 rounded-full ${rssiDbm >= minRssiDbm ? "bg-content" : "bg-lineStrong"}`}
          style={{ height }}
        />
      ))}
    </View>
  );
}
