import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BreathingCircle } from "@/components/BreathingCircle";
import { useCover } from "@/components/cover";
import { HeaderRow } from "@/components/Header";
import { RoundButton } from "@/components/RoundButton";
import { Scroll } from "@/components/Scroll";
import { SoundButton } from "@/components/SoundButton";
import { Text } from "@/components/Text";
import { Wash } from "@/components/Wash";
import { SURGE_BREATHING } from "@/constants/content/patterns";
import { SPACE } from "@/constants/theme";
import { useFullAccess } from "@/lib/hooks/useAccess";
import { useGuide } from "@/lib/hooks/useGuide";
import type { Surge } from "@/lib/rules/labour/session";

import { RunningTime } from "../RunningTime";
import { SurgeAffirmation } from "./SurgeAffirmation";

const LARGEST_CIRCLE = 320;

function Breath({ startAt, size }: { startAt: number; size: number }): ReactElement {
  const guide = useGuide(SURGE_BREATHING.phases, { zeroAt: startAt });
  return (
    <View style={styles.breath}>
      <BreathingCircle guide={guide} size={size} />
      <Text colour="soft" centred maxFontSizeMultiplier={1.4}>
        {guide.phase.cue}
      </Text>
    </View>
  );
}

type Props = { surge: Surge; surgesBefore: number; covered: boolean };

export function SurgeOverlay({ surge, surgesBefore, covered }: Props): ReactElement {
  const { dismiss, clearance } = useCover();
  const { top } = useSafeAreaInsets();
  const fullAccess = useFullAccess();
  const room = useWindowDimensions().height - top - clearance;
  const size = Math.min(LARGEST_CIRCLE, room * (fullAccess ? 0.44 : 0.62));
  return (
    <View
      aria-hidden={covered}
      inert={covered}
      style={[StyleSheet.absoluteFill, { paddingTop: top, paddingBottom: clearance }]}
    >
      <Wash accent="terracotta" />
      <HeaderRow>
        <RoundButton
          label="Lower the breathing guide"
          testID="lower-overlay"
          icon="chevron-down"
          onPress={dismiss}
        />
        <RunningTime since={surge.startAt} variant="stat" maxFontSizeMultiplier={1.4} />
        <SoundButton />
      </HeaderRow>
      <Scroll focusable style={styles.stage}>
        <Breath startAt={surge.startAt} size={size} />
        {fullAccess && <SurgeAffirmation startAt={surge.startAt} surgesBefore={surgesBefore} />}
      </Scroll>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: "center", gap: SPACE.sm, paddingTop: SPACE.xs },
  breath: { alignItems: "center", gap: SPACE.sm },
});
