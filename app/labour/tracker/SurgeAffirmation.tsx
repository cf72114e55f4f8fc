import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { css } from "react-native-reanimated";

import { useAnimationOffset } from "@/components/Glide";
import { Text } from "@/components/Text";
import { LIBRARY } from "@/constants/content/affirmations";
import { useClock } from "@/lib/hooks/useClock";
import { useInFront } from "@/lib/hooks/useInFront";
import { useStore } from "@/lib/hooks/useStore";
import { useShortScreen } from "@/lib/hooks/useTheme";
import { isLengthy, surgeAffirmations } from "@/lib/rules/affirmations";
import { SECOND } from "@/lib/rules/durations";

const TURN = 8 * SECOND;

const REGULAR_VARIANTS = { shortText: "affirmation", longText: "cue" } as const;
const COMPACT_VARIANTS = { shortText: "cue", longText: "caption" } as const;

const FADE = {
  animationName: css.keyframes({
    "0%": { opacity: 0 },
    "18%": { opacity: 1 },
    "82%": { opacity: 1 },
    "100%": { opacity: 0 },
  }),
  animationDuration: TURN,
  animationTimingFunction: "ease-in-out",
  animationFillMode: "both",
} as const;

function Fading({ text, beganAt }: { text: string; beganAt: number }): ReactElement {
  const animationDelay = -useAnimationOffset({ beganAt, durationMs: TURN });
  const variants = useShortScreen() ? COMPACT_VARIANTS : REGULAR_VARIANTS;
  return (
    <Animated.View style={{ ...FADE, animationDelay }}>
      <Text
        testID="surge-affirmation"
        variant={isLengthy(text) ? variants.longText : variants.shortText}
        centred
      >
        {text}
      </Text>
    </Animated.View>
  );
}

type Props = { startAt: number; surgesBefore: number };

export function SurgeAffirmation({ startAt, surgesBefore }: Props): ReactElement {
  const { affirmations$ } = useStore();
  const [texts] = useState(() => surgeAffirmations(affirmations$.get(), LIBRARY, surgesBefore));
  const turn = useClock((now) => Math.max(0, Math.floor((now - startAt) / TURN)), {
    every: TURN,
    from: startAt,
  });
  const text = texts[turn % texts.length];
  const inFront = useInFront();
  return (
    <View style={styles.container}>
      {inFront && text && <Fading key={turn} text={text} beganAt={startAt + turn * TURN} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // `flexGrow` keeps the circle in a fixed position as the text length changes.
  container: { flexGrow: 1, alignSelf: "center", justifyContent: "center", maxWidth: 300 },
});
