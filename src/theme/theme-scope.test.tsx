import "@/global.css";
import { render, screen } from "@testing-library/react-native";
import { Card } from "@/components/ui/card";
import { ThemeScope } from "./theme-scope";
import { COLORS } from "./tokens";

function ThemedCard({ scheme }) {
  return (
    <ThemeScope scheme={scheme}>
      <Card testID="card" />
    </ThemeScope>
  );
}

test("resolves a color class to the scheme's token", () => {
  render(<ThemedCard scheme="dark" />);

  expect(screen.getByTestId("card")).toHaveStyle({ backgroundColor: COLORS.dark.card });
});

test("updates a color class when the scheme changes", () => {
  render(<ThemedCard scheme="dark" />);

  screen.rerender(<ThemedCard scheme="light" />);

  expect(screen.getByTestId("card")).toHaveStyle({ backgroundColor: COLORS.light.card });
});
