import { COLORS } from "./tokens";

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const STATUS_TOKENS = ["accent", "braking", "warning", "destructive"];
const TEXT_TOKENS = ["content", "secondary", "label", "series", ...STATUS_TOKENS];
const SURFACE_TOKENS = ["canvas", "inset", "card", "control"];
const TEXT_ON_SURFACE_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ...STATUS_TOKENS.flatMap((status) => [
    [status, `${status}Tint`],
    ["secondary", `${status}Tint`],
  ]),
  ["onPrimary", "primary"],
  ["canvas", "destructive"],
];

test.each(["dark", "light"])("keeps a text contrast of 4.5 in the %s scheme", (scheme) => {
  const colors = COLORS[scheme];

  const lowContrastPairs = TEXT_ON_SURFACE_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
