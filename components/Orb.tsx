import { type ReactElement, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { CORNER } from "@/constants/theme";
import { themedStyles, usePalette } from "@/lib/hooks/useTheme";

/** One layer, and its share of the orb's width with her lungs empty and full. */
export type OrbLayer = { name: string; empty: number; full: number; view: ReactElement };

function Halo({ opacity }: { opacity: number }): ReactElement {
  return <View style={[useStyles().halo, { opacity }]} />;
}

function Core(): ReactElement {
  const { circleCentre, circleRim } = usePalette();
  const glow = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={glow} cx="50%" cy="42%" r="60%">
          <Stop offset={0} stopColor={circleCentre} />
          <Stop offset={1} stopColor={circleRim} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${glow})`} />
    </Svg>
  );
}

// The outer layers travel further, so the circle opens like a ripple.
export const ORB_LAYERS: readonly OrbLayer[] = [
  { name: "outer", empty: 0.66, full: 0.98, view: <Halo opacity={0.1} /> },
  { name: "inner", empty: 0.6, full: 0.87, view: <Halo opacity={0.14} /> },
  { name: "core", empty: 0.54, full: 0.74, view: <Core /> },
];

/** The fine ring that a full breath reaches. */
export function OrbRing({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <View style={[StyleSheet.absoluteFill, useStyles().ring]} />
      {children}
    </View>
  );
}

/** The breathing circle standing still, part-way through a breath. */
export function RestingOrb({ size }: { size: number }): ReactElement {
  return (
    <OrbRing size={size}>
      {ORB_LAYERS.map(({ name, empty, full, view }) => (
        <View
          key={name}
          style={[StyleSheet.absoluteFill, { transform: [{ scale: (empty + 2 * full) / 3 }] }]}
        >
          {view}
        </View>
      ))}
    </OrbRing>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: { borderRadius: CORNER.pill, borderWidth: 1, borderColor: palette.wave, opacity: 0.35 },
  halo: { flex: 1, borderRadius: CORNER.pill, backgroundColor: palette.wave },
}));
