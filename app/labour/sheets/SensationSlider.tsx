import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, View } from "react-native";

import { LockBadge } from "@/components/IconDisc";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { CORNER } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";
import { DASH } from "@/lib/rules/durations";
import { MAX_SENSATION, MIN_SENSATION } from "@/lib/rules/labour/session";
import { between } from "@/lib/rules/timeline";

const THUMB = 32;
const SLIDE_SLOP = 8;

// What each arrow key, and each of a screen reader's two actions, adds.
const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

function Scale({ value, locked }: { value: number | undefined; locked?: boolean }): ReactElement {
  const styles = useStyles();
  const share = ((value ?? MIN_SENSATION) - MIN_SENSATION) / (MAX_SENSATION - MIN_SENSATION);
  return (
    <View style={styles.scale}>
      <View style={styles.ends}>
        <Text variant="overline" colour="quiet">
          Sensation
        </Text>
        {locked ? <LockBadge /> : <Text variant="stat">{value ?? DASH}</Text>}
      </View>
      <View style={[styles.track, locked && styles.softened]}>
        <View style={[styles.rail, value !== undefined && styles.filled, { flexGrow: share }]} />
        <View style={[styles.thumb, value === undefined && styles.unset]} />
        <View style={[styles.rail, { flexGrow: 1 - share }]} />
      </View>
      <View style={styles.ends}>
        <Text variant="caption" colour="quiet">{`${MIN_SENSATION} · Gentle`}</Text>
        <Text variant="caption" colour="quiet">{`${MAX_SENSATION} · Powerful`}</Text>
      </View>
    </View>
  );
}

export function LockedSensation({
  value,
  onPress,
}: {
  value?: number;
  onPress(): void;
}): ReactElement {
  return (
    <Tappable label="Sensation" testID="sensation" locked onPress={onPress}>
      <Scale value={value} locked />
    </Tappable>
  );
}

/** Drawn here because the platforms' sliders cannot be unset, and must be caught by the thumb. */
export function SensationSlider({
  value,
  onChange,
}: {
  value?: number;
  onChange(value: number): void;
}): ReactElement {
  const slider = useRef<View>(null);
  const landedAtX = useRef(0);

  const choose = (wanted: number): void => {
    const chosen = Math.min(MAX_SENSATION, Math.max(MIN_SENSATION, Math.round(wanted)));
    if (chosen !== value) onChange(chosen);
  };
  const follow = ({ nativeEvent: { pageX } }: GestureResponderEvent): void => {
    const box = slider.current?.getBoundingClientRect();
    if (box)
      choose(
        between(MIN_SENSATION, MAX_SENSATION, (pageX - box.x - THUMB / 2) / (box.width - THUMB)),
      );
  };
  // Until it has moved sideways, a touch may be on its way to scrolling the sheet.
  const isSliding = ({ nativeEvent: { pageX } }: GestureResponderEvent): boolean =>
    Math.abs(pageX - landedAtX.current) > SLIDE_SLOP;
  const step = (name: string): void => {
    const by = STEPS[name];
    if (by) choose((value ?? 0) + by);
  };

  return (
    <View
      ref={slider}
      testID="sensation"
      accessible
      tabIndex={0}
      // `role="slider"` maps to no iOS trait, so VoiceOver could not adjust the value.
      accessibilityRole="adjustable"
      aria-label="Sensation"
      aria-valuemin={value === undefined ? 0 : MIN_SENSATION}
      aria-valuemax={MAX_SENSATION}
      aria-valuenow={value ?? 0}
      aria-valuetext={value === undefined ? "Not set" : `${value} of ${MAX_SENSATION}`}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDownCapture={({ nativeEvent }) => step(nativeEvent.key)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        landedAtX.current = nativeEvent.pageX;
      }}
      onResponderMove={(event) => isSliding(event) && follow(event)}
      onResponderRelease={follow}
    >
      <Scale value={value} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scale: { userSelect: "none" },
  ends: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  track: { height: 44, flexDirection: "row", alignItems: "center" },
  softened: { opacity: 0.5 },
  // Each rail runs half-way under the thumb.
  rail: {
    flexBasis: THUMB / 2,
    height: 10,
    borderRadius: CORNER.pill,
    backgroundColor: palette.hairline,
  },
  filled: { backgroundColor: palette.wave },
  thumb: {
    zIndex: 1,
    width: THUMB,
    height: THUMB,
    marginHorizontal: -THUMB / 2,
    borderRadius: CORNER.pill,
    backgroundColor: palette.terracotta,
  },
  unset: { borderWidth: 2, borderColor: palette.quiet, backgroundColor: palette.card },
}));
