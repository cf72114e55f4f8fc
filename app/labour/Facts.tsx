import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";
import type { Fact } from "@/lib/rules/labour/call";

export function Facts({ facts }: { facts: readonly Fact[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list">
      {facts.map(({ label, value, caveat }, index) => (
        <View
          key={index}
          role="listitem"
          accessible
          style={[styles.fact, index > 0 && styles.ruled]}
        >
          <Text colour="soft" style={styles.label}>
            {label}
          </Text>
          <Text variant="figure" style={styles.value}>
            {value}
          </Text>
          {caveat && (
            <Text variant="smallLabel" style={styles.caveat}>
              {caveat}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
  caveat: { width: "100%", textAlign: "right" },
}));
