import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Glide, type Pose } from "@/components/Glide";
import { PhaseWords } from "@/components/PhaseWords";
import { CORNER } from "@/constants/theme";
import type { Guide, Span } from "@/lib/hooks/useGuide";
import { themedStyles } from "@/lib/hooks/useTheme";

const STROKE = 14;

function turnedBack(degrees: number): (progress: number) => Pose {
  return (progress) => ({ transform: [{ rotate: `${-degrees * progress}deg` }] });
}

/** Half a ring that turns out of its own window. Turning costs far less than redrawing an arc. */
function Half({ side, span }: { side: "left" | "right"; span: Span }): ReactElement {
  const styles = useStyles();
  const window = [styles.window, { [side]: 0 }];
  const whole = [styles.whole, { [side]: 0 }];
  return (
    <View style={window}>
      <Glide steady span={span} poseAt={turnedBack(180)} style={whole}>
        <View style={window}>
          <View style={[whole, styles.track, styles.remaining]} />
        </View>
      </Glide>
    </View>
  );
}

/** Keyed by its span, since one phase's sweep looks the same as the last and would not restart. */
function Sweep({ span }: { span: Span }): ReactElement {
  const styles = useStyles();
  const durationMs = span.durationMs / 2;
  if (useReducedMotion()) {
    const ring = [StyleSheet.absoluteFill, styles.track, styles.remaining];
    return (
      <Glide steady span={span} poseAt={(progress) => ({ opacity: 1 - progress })} style={ring} />
    );
  }
  return (
    <>
      <Half side="left" span={{ ...span, durationMs }} />
      <Half side="right" span={{ ...span, durationMs, beganAt: span.beganAt + durationMs }} />
      <View style={styles.cap} />
      <Glide steady span={span} poseAt={turnedBack(360)} style={StyleSheet.absoluteFill}>
        <View style={styles.cap} />
      </Glide>
    </>
  );
}

export function CountdownRing({ guide, size }: { guide: Guide; size: number }): ReactElement {
  const { span, phase, count } = guide;
  // An even width lets the two halves meet on a whole pixel.
  const side = 2 * Math.round(size / 2);
  return (
    <View style={{ width: side, height: side }}>
      <View style={[StyleSheet.absoluteFill, useStyles().track]} />
      <Sweep key={span.beganAt} span={span} />
      <PhaseWords phase={phase} count={count} size={side} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { position: "absolute", width: "50%", height: "100%", overflow: "hidden" },
  whole: { position: "absolute", width: "200%", height: "100%" },
  track: { borderRadius: CORNER.pill, borderWidth: STROKE, borderColor: palette.ringTrack },
  remaining: { borderColor: palette.ring },
  cap: {
    alignSelf: "center",
    width: STROKE,
    height: STROKE,
    borderRadius: CORNER.pill,
    backgroundColor: palette.ring,
  },
}));
