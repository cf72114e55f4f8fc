import { type ReactElement, type ReactNode, useRef } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from "react-native";

import { SPACE } from "@/constants/theme";
import { useKeyboardOpen } from "@/lib/hooks/useKeyboardOpen";

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** For content with no control in it, which a keyboard could not otherwise scroll. */
  focusable?: boolean;
};

/** A padded column that scrolls when it must, and keeps the field that she is typing in in view. */
export function Scroll({ children, style, focusable }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const typing = useKeyboardOpen();

  const revealField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!typing || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      scroller.current?.scrollTo({ y: Math.max(0, y + height + SPACE.xxl - layout.height) });
    });
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={focusable ? 0 : undefined}
      onLayout={revealField}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, styles.column, style]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Holds a screen's main action below its `Scroll`, where a thumb rests. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  column: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
});
