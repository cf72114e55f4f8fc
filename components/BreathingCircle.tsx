import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Guide, Span } from "@/lib/hooks/useGuide";
import { between } from "@/lib/rules/timeline";

import { Glide, type Pose } from "./Glide";
import { ORB_LAYERS, type OrbLayer, OrbRing } from "./Orb";
import { PhaseWords } from "./PhaseWords";

function swelling({ empty, full }: OrbLayer, level: number): Pose {
  return { transform: [{ scale: between(empty, full, level) }] };
}

/** With Reduce Motion on, light keeps the time in place of size. */
function glowing({ full }: OrbLayer, level: number): Pose {
  return { transform: [{ scale: full }], opacity: between(0.3, 1, level) };
}

function Layers({ span, from, to }: { span: Span; from: number; to: number }): ReactElement[] {
  const pose = useReducedMotion() ? glowing : swelling;
  return ORB_LAYERS.map((layer) => (
    <Glide
      key={layer.name}
      testID={`circle-${layer.name}`}
      span={span}
      poseAt={(progress) => pose(layer, between(from, to, progress))}
      style={StyleSheet.absoluteFill}
    >
      {layer.view}
    </Glide>
  ));
}

export function BreathingCircle({ guide, size }: { guide: Guide; size: number }): ReactElement {
  const { span, fromLevel, phase, count } = guide;
  return (
    <OrbRing size={size}>
      <Layers span={span} from={fromLevel} to={phase.level} />
      <PhaseWords phase={phase} count={count} size={size} />
    </OrbRing>
  );
}
