import type { ReactElement } from "react";
import { View } from "react-native";

import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { CORNER, SPACE } from "@/constants/theme";
import { useKeyboardOpen } from "@/lib/hooks/useKeyboardOpen";
import { useSurgeControl } from "@/lib/hooks/useSurgeControl";
import { themedStyles, useShortScreen } from "@/lib/hooks/useTheme";

import { useTabBarHeight } from "../../navigation/TabBar";
import { CareTeamFooter, FOOTER_HEIGHT } from "../CareTeamFooter";

type DockLayout = {
  typing: boolean;
  buttonHeight: number;
  /** From the foot of the screen, or the top of the keyboard, to the foot of the dock. */
  bottom: number;
  /** From the same place to the top of the button. */
  clearance: number;
};

// A thumb that slides this far off the button, with her eyes shut, still counts.
const DRIFT = 80;

/** Depends on the screen and the keyboard alone, so nothing in the tracker can move the button. */
export function useDockLayout(): DockLayout {
  const typing = useKeyboardOpen();
  const tabBarHeight = useTabBarHeight();
  const buttonHeight = useShortScreen() ? 96 : 112;
  const bottom = typing ? SPACE.sm : tabBarHeight;
  return {
    typing,
    buttonHeight,
    bottom,
    clearance: bottom + (typing ? 0 : FOOTER_HEIGHT) + buttonHeight,
  };
}

/** One button that stays mounted as it changes, so that a screen reader's focus stays on it. */
export function SurgeDock(): ReactElement {
  const styles = useStyles();
  const { typing, buttonHeight, bottom } = useDockLayout();
  const { open, label, press } = useSurgeControl();
  return (
    <View style={[styles.dock, { bottom }]}>
      <Tappable
        label={label}
        testID={open ? "surge-end" : "surge-start"}
        pressRetentionOffset={DRIFT}
        onPress={press}
        style={styles.target}
      >
        <View style={[styles.pill, { height: buttonHeight }]}>
          <Text variant="title" colour="onButton" centred maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      </Tappable>
      {!typing && <CareTeamFooter />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: { position: "absolute", left: 0, right: 0 },
  // The target runs from edge to edge, past the pill's rounded ends.
  target: { paddingHorizontal: SPACE.gutter },
  pill: { justifyContent: "center", borderRadius: CORNER.pill, backgroundColor: palette.button },
}));
