import "@/global.css";
import { render, screen } from "@testing-library/react-native";
import Play from "lucide-react-native/icons/play";
import { Dimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Button } from "./button";
import { ListRow } from "./list-row";

function renderAtFontScale(fontScale: number, element) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      {element}
    </SafeAreaInsetsContext>,
  );
}

test.each([
  { fontScale: 1, numberOfLines: 2 },
  { fontScale: 2, numberOfLines: undefined },
])("a row title has numberOfLines $numberOfLines at font scale $fontScale", (testCase) => {
  renderAtFontScale(testCase.fontScale, <ListRow title="Delete all data" />);

  expect(screen.getByText("Delete all data").props.numberOfLines).toBe(testCase.numberOfLines);
});

test.each([
  { fontScale: 1, isLabelHidden: false, iconCount: 1 },
  { fontScale: 2, isLabelHidden: false, iconCount: 0 },
  { fontScale: 2, isLabelHidden: true, iconCount: 1 },
])(
  "a button has $iconCount icons at font scale $fontScale with isLabelHidden $isLabelHidden",
  ({ fontScale, isLabelHidden, iconCount }) => {
    renderAtFontScale(
      fontScale,
      <Button label="Start" icon={Play} isLabelHidden={isLabelHidden} onPress={jest.fn()} />,
    );

    expect(screen.UNSAFE_queryAllByType(Play)).toHaveLength(iconCount);
  },
);
