import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { CORNER, SPACE } from "@/constants/theme";
import { usePart, useStore } from "@/lib/hooks/useStore";
import { useSessionActive, useSurgeControl } from "@/lib/hooks/useSurgeControl";
import { themedStyles } from "@/lib/hooks/useTheme";
import { isActive, isBrief, type Surge } from "@/lib/rules/labour/session";

import { RunningTime } from "./RunningTime";
import { useOpenLabourTab } from "../navigation/routes";

/** An open surge needs the overlay, and a brief or overlong one needs a prompt answered. */
function needsTracker(surge: Surge): boolean {
  return surge.endAt === undefined || isBrief(surge) || surge.durationUnknown === true;
}

/** Starts or ends a surge from any screen other than the tracker. */
export function SurgeBar({ below = 0 }: { below?: number }): ReactElement | null {
  const styles = useStyles();
  const { sessions$ } = useStore();
  const openLabourTab = useOpenLabourTab();
  const { open, label, press } = useSurgeControl();
  const session = usePart(sessions$, (sessions) => sessions.find(isActive));
  if (!session) return null;

  const last = session.surges.at(-1);
  const handlePress = (): void => {
    if (!press()) return;
    const surge = sessions$.get().find(isActive)?.surges.at(-1);
    if (surge && needsTracker(surge)) openLabourTab();
  };
  return (
    <View style={[styles.bar, { paddingBottom: below + SPACE.sm }]}>
      <Tappable label={label} testID="surge-bar" onPress={handlePress} style={styles.button}>
        <Text variant="subheading" colour="onButton" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        {last && (
          <Text variant="small" colour="onButton" maxFontSizeMultiplier={1.2}>
            {!open && "Last began "}
            <RunningTime
              since={last.startAt}
              variant="small"
              colour="onButton"
              maxFontSizeMultiplier={1.2}
            />
            {open ? " so far" : " ago"}
          </Text>
        )}
      </Tappable>
    </View>
  );
}

/** Sets an inner screen above the bar, which then minds the bottom of the safe area for it. */
export function AboveSurgeBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = useSessionActive() ? 0 : insets.bottom;
  return (
    <>
      <SafeAreaInsetsContext value={{ ...insets, bottom }}>{children}</SafeAreaInsetsContext>
      <SurgeBar below={insets.bottom} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  button: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    borderRadius: CORNER.pill,
    backgroundColor: palette.button,
  },
}));
