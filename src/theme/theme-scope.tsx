import { vars } from "nativewind";
import { createContext, use, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { COLORS, type Colors, type ColorScheme } from "./tokens";

const ColorSchemeContext = createContext<ColorScheme>("dark");

const COLOR_VARIABLES = {
  dark: createColorVariables("dark"),
  light: createColorVariables("light"),
};

function createColorVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(COLORS[scheme]).map(([token, color]) => [`--${token}`, color]);
  return vars(Object.fromEntries(entries));
}

/** Returns the color values for code that cannot use class names, such as SVG. */
export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

interface ThemeScopeProps extends Pick<ViewProps, "className" | "children"> {
  /** Defaults to the enclosing scheme, which a Modal needs because it starts a new view tree. */
  scheme?: ColorScheme;
}

/** Applies a scheme to the color classes and to `useColors` in its subtree. */
export function ThemeScope({ scheme, ...viewProps }: ThemeScopeProps): ReactNode {
  const enclosingScheme = use(ColorSchemeContext);
  const activeScheme = scheme ?? enclosingScheme;
  return (
    <ColorSchemeContext value={activeScheme}>
      <View style={COLOR_VARIABLES[activeScheme]} {...viewProps} />
    </ColorSchemeContext>
  );
}
