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

/** A padded, scrolling column that keeps the focused text input above the keyboard. */
export function Scroll({ children, style, focusable }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const isKeyboardOpen = useKeyboardOpen();

  const scrollToFocusedInput = (): void => {
    if (!isKeyboardOpen || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + SPACE.xxl - viewportHeight.current;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  };
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    viewportHeight.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={focusable ? 0 : undefined}
      onLayout={handleLayout}
      onContentSizeChange={scrollToFocusedInput}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, styles.column, style]}>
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
