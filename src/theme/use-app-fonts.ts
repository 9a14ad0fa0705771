import { DMMono_400Regular } from "@expo-google-fonts/dm-mono/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { FONT_FAMILIES } from "./tokens";

/** Returns true once the bundled fonts have loaded, or failed and left the system font in use. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    [FONT_FAMILIES.bold]: Inter_700Bold,
    [FONT_FAMILIES.mono]: DMMono_400Regular,
  });
  return areLoaded || error !== null;
}
