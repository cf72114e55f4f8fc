import type { TextStyle } from "react-native";

const DAY = {
  isNight: false,
  ground: "#FDFBF7",
  groundClear: "#FDFBF700",
  sunken: "#F4F1EA",
  card: "#FFFFFF",
  hairline: "#E6E2D8",
  scrim: "#17121099",
  shadow: "#2D332F0F",
  main: "#2D332F",
  soft: "#5A504B",
  quiet: "#6F665E",
  terracotta: "#A64A35",
  terracottaTint: "#F8EBE8",
  sage: "#3E5249",
  sageTint: "#EAF0ED",
  honey: "#7A5216",
  honeyTint: "#FBF0DF",
  error: "#B3261E",
  button: "#A64A35",
  onButton: "#FFFFFF",
  circleCentre: "#FCE7CE",
  circleRim: "#EFB397",
  // The rest are for shapes, never for text.
  wave: "#C85A40",
  ring: "#5E7A6D",
  ringTrack: "#DCE5E0",
  gauge: "#B9C9C1",
};

export type Palette = typeof DAY;

const NIGHT: Palette = {
  isNight: true,
  ground: "#171210",
  groundClear: "#17121000",
  sunken: "#1D1715",
  card: "#241C19",
  hairline: "#3A2E29",
  scrim: "#000000A6",
  shadow: "#00000000",
  main: "#F3E6DA",
  soft: "#CDBBAD",
  quiet: "#AB9A8D",
  terracotta: "#EBA586",
  terracottaTint: "#38231D",
  sage: "#B4C7BD",
  sageTint: "#222B27",
  honey: "#E3B877",
  honeyTint: "#33281A",
  error: "#F2A49B",
  button: "#8A412E",
  onButton: "#FFF1E8",
  circleCentre: "#85492F",
  circleRim: "#5E2E22",
  wave: "#BC5A3F",
  ring: "#8DA399",
  ringTrack: "#2E3934",
  gauge: "#3A4A42",
};

export const PALETTES = { day: DAY, night: NIGHT };

/** Each accent is a text colour, and has a matching `…Tint` to stand on. */
export type Accent = "terracotta" | "sage" | "honey";

export type TextColour = Accent | "main" | "soft" | "quiet" | "error" | "onButton" | "ground";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const CORNER = { tile: 12, field: 16, card: 24, sheet: 28, pill: 999 };

export const SIZE = { target: 48, button: 56, tabBar: 58, column: 480, shortScreen: 700 };

// Each weight is a family of its own, since Android does not pick a loaded font by `fontWeight`.
export const FONT = {
  display: "Outfit_400Regular",
  displayBold: "Outfit_600SemiBold",
  text: "Manrope_500Medium",
  textBold: "Manrope_700Bold",
};

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export const TYPE = {
  clock: { ...face(FONT.displayBold, 52, 60), ...TABULAR },
  hero: face(FONT.displayBold, 34, 41),
  title: face(FONT.displayBold, 28, 34),
  heading: face(FONT.displayBold, 20, 26),
  subheading: face(FONT.displayBold, 18, 23),
  stat: { ...face(FONT.displayBold, 24, 30), ...TABULAR },
  figure: { ...face(FONT.displayBold, 19, 25), ...TABULAR },
  count: { ...face(FONT.display, 26, 32), ...TABULAR },
  statement: face(FONT.display, 32, 42),
  affirmation: face(FONT.display, 26, 34),
  cue: face(FONT.display, 20, 27),
  verse: face(FONT.display, 18, 26),
  article: face(FONT.text, 17, 28),
  body: face(FONT.text, 16, 23),
  label: face(FONT.textBold, 16, 22),
  small: face(FONT.text, 14, 20),
  smallLabel: face(FONT.textBold, 14, 20),
  caption: face(FONT.text, 13, 18),
  tab: face(FONT.textBold, 12, 16),
  overline: { ...face(FONT.textBold, 12, 16), letterSpacing: 1, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
