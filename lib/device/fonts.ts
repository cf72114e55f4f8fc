import Ionicons from "@expo/vector-icons/Ionicons";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { loadAsync } from "expo-font";

import { FONT } from "@/constants/theme";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT.display]: Outfit_400Regular,
    [FONT.displayBold]: Outfit_600SemiBold,
    [FONT.text]: Manrope_500Medium,
    [FONT.textBold]: Manrope_700Bold,
    ...Ionicons.font,
  });
}
