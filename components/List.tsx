import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";

// Left on, it lets a new top row land out of sight.
const FOLLOW_THE_TOP = { disabled: true };

/** Rows are recycled, so they must hold no state of their own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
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
