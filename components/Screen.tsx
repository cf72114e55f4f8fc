import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Accent } from "@/constants/theme";
import { useKeyboardOpen } from "@/lib/hooks/useKeyboardOpen";
import { themedStyles } from "@/lib/hooks/useTheme";

import { CoverContext, OpenerContext, useAndroidBack, useFocusReturn } from "./cover";
import { Wash } from "./Wash";

export type ScreenProps = {
  children: ReactNode;
  wash?: Accent;
  /** The edge at which the content minds the safe area itself. */
  bleed?: "top" | "bottom";
  /** A sheet, question or overlay. It is an ordinary view, so that `dock` can lie above it. */
  cover?: ReactNode;
  /** Called by the cover's close button and scrim, and by Back and Escape. */
  onDismiss?(): void;
  /** Stays above any cover, which keeps `height` clear for it. */
  dock?: { view: ReactNode; height: number };
};

/** Owns the safe area, the keyboard, and focus while something covers the content. */
export function Screen({
  children,
  wash,
  bleed,
  cover,
  onDismiss,
  dock,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = useKeyboardOpen() ? 0 : insets.bottom;
  const covered = Boolean(cover);
  const dismiss = covered ? onDismiss : undefined;
  const rememberOpener = useFocusReturn(covered);
  useAndroidBack(dismiss);

  const safeArea = {
    paddingTop: bleed === "top" ? 0 : insets.top,
    paddingBottom: bleed === "bottom" ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      {wash && <Wash accent={wash} />}
      <View
        style={styles.fill}
        collapsable={false}
        onAccessibilityEscape={dismiss}
        onKeyDownCapture={({ nativeEvent }) => nativeEvent.key === "Escape" && dismiss?.()}
      >
        <View
          style={[styles.fill, safeArea]}
          collapsable={false}
          aria-hidden={covered}
          inert={covered}
        >
          <OpenerContext value={rememberOpener}>{children}</OpenerContext>
        </View>
        <CoverContext value={dismiss && { dismiss, clearance: dock?.height ?? bottom }}>
          {cover}
        </CoverContext>
        <OpenerContext value={rememberOpener}>{dock?.view}</OpenerContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, overflow: "hidden", backgroundColor: palette.ground },
  fill: { flex: 1 },
}));
