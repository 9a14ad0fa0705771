import "@/global.css";
import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { FONT_SIZES } from "@/theme/tokens";
import { Text } from "./text";

function getRenderedStyle(text: string) {
  return StyleSheet.flatten(screen.getByText(text).props.style);
}

test("merges a class with the variant's size and line height", () => {
  render(
    <Text variant="title" className="text-center">
      Results
    </Text>,
  );

  expect(getRenderedStyle("Results")).toMatchObject({
    fontSize: FONT_SIZES.title.size,
    lineHeight: FONT_SIZES.title.lineHeight,
    textAlign: "center",
  });
});

test("omits lineHeight with adjustsFontSizeToFit", () => {
  render(<Text adjustsFontSizeToFit>5.42</Text>);

  expect(getRenderedStyle("5.42")).not.toHaveProperty("lineHeight");
});

test("omits lineHeight with isNested", () => {
  render(<Text isNested>km/h</Text>);

  expect(getRenderedStyle("km/h")).not.toHaveProperty("lineHeight");
});

test("disables font scaling for a figure", () => {
  render(<Text variant="figure">100</Text>);

  expect(screen.getByText("100")).toHaveProp("allowFontScaling", false);
});
