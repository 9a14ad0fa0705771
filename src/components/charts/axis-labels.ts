import { estimateTextWidth } from "@/theme/text-width";
import { FONT_SIZES } from "@/theme/tokens";
import { clamp } from "@/timing/numerics/scalar";

const MIN_LABEL_GAP = 4;

interface AxisLabel {
  /** The center of the text. */
  pixel: number;
  label: string;
}

const getHalfWidth = (label: string): number =>
  estimateTextWidth(label, FONT_SIZES.overline.size) / 2;

/** Appends `unit` to the last label, keeps labels inside the chart, and drops any that it touches. */
export function arrangeHorizontalLabels(
  ticks: AxisLabel[],
  unit: string,
  chartWidth: number,
): AxisLabel[] {
  const labels = ticks.map((tick, index) => {
    const label = unit && index === ticks.length - 1 ? `${tick.label} ${unit}` : tick.label;
    return {
      label,
      pixel: clamp(tick.pixel, getHalfWidth(label), chartWidth - getHalfWidth(label)),
    };
  });
  const last = labels[labels.length - 1];
  return labels.filter(
    (item) =>
      item === last ||
      Math.abs(last.pixel - item.pixel) >=
        getHalfWidth(item.label) + getHalfWidth(last.label) + MIN_LABEL_GAP,
  );
}
