import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { CORNER, SPACE } from "@/constants/theme";
import { type Guide, useCues, useGuide } from "@/lib/hooks/useGuide";
import { useSessionActive } from "@/lib/hooks/useSurgeControl";
import { themedStyles, useColumnWidth } from "@/lib/hooks/useTheme";
import { type PracticePlan, ROUND_NAMES } from "@/lib/rules/practice";
import type { Stopwatch } from "@/lib/rules/timeline";

import { Scroll } from "../Scroll";
import { Text } from "../Text";

/** `size` is the side of the square that the picture may fill. */
export type GuidePictureProps = { guide: Guide; size: number };

type Props = {
  plan: PracticePlan;
  stopwatch: Stopwatch;
  drawPicture(props: GuidePictureProps): ReactNode;
};

// The header, cue, round marks and buttons around the picture.
const CONTROLS_HEIGHT = 330;
const SURGE_BAR_HEIGHT = 65;

function RoundMarks({ plan, round }: { plan: PracticePlan; round: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View style={styles.marks}>
        {Array.from({ length: plan.rounds }, (_, index) => (
          <View key={index} style={[styles.mark, index < round && styles[plan.kind]]} />
        ))}
      </View>
      <Text variant="small" colour="soft" centred>
        {`${ROUND_NAMES[plan.kind]} ${round} of ${plan.rounds}`}
      </Text>
    </View>
  );
}

export function PracticeGuide({ plan, stopwatch, drawPicture }: Props): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const guide = useGuide(plan.phases, stopwatch, plan.rounds);
  useCues(guide);
  const reservedHeight = CONTROLS_HEIGHT + (useSessionActive() ? SURGE_BAR_HEIGHT : 0);
  const size = Math.min(
    useColumnWidth() - 3 * SPACE.gutter,
    height * 0.44,
    height - reservedHeight,
  );
  return (
    <Scroll focusable style={styles.stage}>
      <View style={styles.picture}>{drawPicture({ guide, size })}</View>
      <Text variant="cue" centred>
        {stopwatch.pausedAt === undefined ? guide.phase.cue : "Paused. Take your time."}
      </Text>
      <RoundMarks plan={plan} round={guide.round} />
    </Scroll>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { justifyContent: "center", gap: SPACE.xl },
  picture: { alignItems: "center" },
  progress: { gap: SPACE.md },
  marks: { flexDirection: "row", justifyContent: "center", gap: SPACE.xs },
  mark: {
    flex: 1,
    maxWidth: 28,
    height: 6,
    borderRadius: CORNER.pill,
    backgroundColor: palette.hairline,
  },
  breathing: { backgroundColor: palette.wave },
  pelvic: { backgroundColor: palette.ring },
}));
