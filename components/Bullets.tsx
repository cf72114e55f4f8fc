import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";

import { Text, type TextVariant } from "./Text";

type Props = { items: readonly string[]; variant: TextVariant };

export function Bullets({ items, variant }: Props): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Text aria-hidden variant={variant} colour="terracotta">
            •
          </Text>
          <Text variant={variant} colour="soft" style={styles.words}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  item: { flexDirection: "row", gap: SPACE.md },
  words: { flex: 1 },
});
