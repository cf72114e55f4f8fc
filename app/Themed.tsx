import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";

import { PALETTES, SIZE } from "@/constants/theme";
import { paintWindow, setSystemScheme } from "@/lib/device/window";
import { usePref } from "@/lib/hooks/useStore";
import { PaletteContext } from "@/lib/hooks/useTheme";

const SCHEMES = { system: "unspecified", day: "light", night: "dark" } as const;

/** Chooses day or night, and holds the app to a centred column on a wide screen. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePref("appearance");
  const asThePhone = useColorScheme() === "dark" ? "night" : "day";
  const palette = PALETTES[appearance === "system" ? asThePhone : appearance];

  useEffect(() => setSystemScheme(SCHEMES[appearance]), [appearance]);
  useEffect(() => paintWindow(palette.ground), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isNight ? "light" : "dark"} />
      <View style={[styles.window, { backgroundColor: palette.sunken }]}>
        <View role="main" style={styles.column}>
          {children}
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: SIZE.column },
});
