import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";

// With `maintainVisibleContentPosition` enabled, a new first row is inserted above the viewport.
const DISABLED = { disabled: true };
// The default batch of 2 takes several layout passes to fill a screen.
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };
const DRAW_DISTANCE = 250;

/** Rows are recycled, so they must hold no state of their own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  // Off-screen rows are mounted only after the first paint.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      maintainVisibleContentPosition={DISABLED}
      overrideProps={OVERRIDE_PROPS}
      drawDistance={drawDistance}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

export function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: SPACE.md },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xl },
});
