import { type ReactElement, type ReactNode, useMemo } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { cubicBezier, Easing } from "react-native-reanimated";

import type { Clock } from "@/lib/device/clock";
import type { Span } from "@/lib/hooks/useGuide";
import { useStore } from "@/lib/hooks/useStore";

/** Only these two, which the system can animate without laying anything out. */
export type Pose = Pick<ViewStyle, "opacity" | "transform">;

type Props = {
  span: Span;
  /** The look at a point from 0 to 1 of the way through. It must change in a straight line. */
  poseAt(progress: number): Pose;
  steady?: boolean;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
  testID?: string;
};

// Close to a sine wave, as a breath is.
const BREATH = [0.37, 0, 0.63, 1] as const;
const BREATH_TIMING = cubicBezier(...BREATH);
const breathAt = Easing.bezierFn(...BREATH);

// Not inlined: React Compiler would cache `clock.now()` on its own, across changes of `beganAt`.
function getElapsedMs(clock: Clock, beganAt: number, frozenAt: number | undefined): number {
  return (frozenAt ?? clock.now()) - beganAt;
}

/** Milliseconds since `beganAt`, sampled each time the span starts, pauses or resumes. */
export function useAnimationOffset({ beganAt, frozenAt }: Span): number {
  const { clock } = useStore();
  return useMemo(() => getElapsedMs(clock, beganAt, frozenAt), [clock, beganAt, frozenAt]);
}

/**
 * Moves through one span as a CSS animation, so that no JavaScript runs between its ends.
 * A negative delay joins the span wherever the clock says that it is.
 */
export function Glide({ span, poseAt, steady, style, ...view }: Props): ReactElement {
  const offsetMs = useAnimationOffset(span);
  const progress = Math.min(1, Math.max(0, offsetMs / span.durationMs));
  const motion = span.frozenAt === undefined && {
    animationName: { from: poseAt(0), to: poseAt(1) },
    animationDuration: span.durationMs,
    animationDelay: -offsetMs,
    animationTimingFunction: steady ? ("linear" as const) : BREATH_TIMING,
    animationFillMode: "both" as const,
  };
  return (
    <Animated.View
      // Android restores a stale style when an animation is detached, so pausing remounts the view.
      key={span.frozenAt === undefined ? "running" : "paused"}
      style={[style, poseAt(steady ? progress : breathAt(progress)), motion]}
      {...view}
    />
  );
}
