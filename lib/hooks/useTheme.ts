import { createContext, use } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { type Palette, PALETTES, SIZE } from "@/constants/theme";

export const PaletteContext = createContext(PALETTES.day);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook that gives a StyleSheet in today's colours, built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (palette: Palette): Styles => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

export function useShortScreen(): boolean {
  return useWindowDimensions().height < SIZE.shortScreen;
}

export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.column);
}
