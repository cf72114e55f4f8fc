import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { SPACE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";

import { cardSurface } from "./Card";
import { Icon } from "./Icon";
import { LockBadge } from "./IconDisc";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props = {
  leading?: ReactNode;
  title: string;
  lines: readonly string[];
  locked: boolean;
  onPress(): void;
  /** A second control, at the card's far end. */
  action?: ReactNode;
};

export function ListCard({ leading, title, lines, locked, onPress, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Tappable
        label={[title, ...lines].join(", ")}
        locked={locked}
        onPress={onPress}
        style={styles.main}
      >
        {leading}
        <View style={styles.words}>
          <Text variant="subheading">{title}</Text>
          {lines.map((line) => (
            <Text key={line} variant="small" colour="soft">
              {line}
            </Text>
          ))}
        </View>
        {locked ? (
          <LockBadge />
        ) : (
          !action && <Icon name="chevron-forward" size={20} colour="quiet" />
        )}
      </Tappable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardSurface(palette), flexDirection: "row", alignItems: "center" },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.lg },
  words: { flex: 1 },
  action: { paddingRight: SPACE.sm },
}));
