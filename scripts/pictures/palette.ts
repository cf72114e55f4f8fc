/** One hue, from the tone that lies furthest back in a scene to the one that stands in front. */
type Hue = { sky: string; haze: string; soft: string; full: string; deep: string };

export type Palette = {
  clay: Hue;
  sage: Hue;
  honey: Hue;
  /** Foliage that must stand out from both sky and hills: darker by day, lighter by night. */
  pine: string;
  cream: string;
  mist: string;
  /** The disc behind a figure, against which both hair and skin must show. */
  halo: string;
  petal: { outer: string; inner: string };
  hair: string;
  skin: { tan: string; brown: string };
  /** Clear by day, so that a scene can place its stars without asking what time it is. */
  starlight: string;
};

const DAY: Palette = {
  clay: { sky: "#F9E6DC", haze: "#F2CBB8", soft: "#E4A48E", full: "#C85A40", deep: "#A64A35" },
  sage: { sky: "#E3ECE5", haze: "#C9D8CF", soft: "#AEC2B7", full: "#8DA399", deep: "#5E796B" },
  honey: { sky: "#FBEDD5", haze: "#F5DBAE", soft: "#ECC180", full: "#DDA04D", deep: "#BC7F36" },
  pine: "#3E5249",
  cream: "#FFFAF1",
  mist: "#FFFAF1",
  halo: "#F7DDAE",
  petal: { outer: "#DF9278", inner: "#F0BFA8" },
  hair: "#43302A",
  skin: { tan: "#CE8C63", brown: "#8C5439" },
  starlight: "none",
};

// At night the far tones sink into the dark instead of paling, and nothing is near white.
const NIGHT: Palette = {
  clay: { sky: "#35231E", haze: "#462D24", soft: "#704434", full: "#98513A", deep: "#7A3D2B" },
  sage: { sky: "#292B23", haze: "#383D31", soft: "#474F40", full: "#58624F", deep: "#30372C" },
  honey: { sky: "#33271B", haze: "#4B3822", soft: "#7A5930", full: "#AC7C3F", deep: "#8A5F2D" },
  pine: "#78836A",
  cream: "#B49C7F",
  mist: "#4A382A",
  halo: "#634628",
  petal: { outer: "#AC6F53", inner: "#BB8E70" },
  hair: "#1C1411",
  skin: { tan: "#B47F5C", brown: "#A06946" },
  starlight: "#94784F",
};

export const PALETTES = { day: DAY, night: NIGHT };
