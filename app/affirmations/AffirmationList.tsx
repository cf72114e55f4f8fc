import type { ReactElement } from "react";
import { View } from "react-native";

import { cardSurface } from "@/components/Card";
import { SectionHeading } from "@/components/Header";
import { LockBadge } from "@/components/IconDisc";
import { CardGap, List } from "@/components/List";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";

import { FavouritesHint } from "./FavouritesHint";
import { Heart } from "./Heart";
import type { ListItem } from "./listItems";
import { useRoutes } from "../navigation/routes";
import { useLocks } from "../paywall/useLocks";

export function AffirmationList({ items }: { items: readonly ListItem[] }): ReactElement {
  const styles = useStyles();
  const routes = useRoutes();
  const { showPaywall } = useLocks();

  const open = (affirmationId: string): void => {
    const amongIds = items.filter(({ kind }) => kind === "affirmation").map(({ key }) => key);
    routes.navigate("Affirmation", { affirmationId, amongIds });
  };

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    switch (item.kind) {
      case "heading":
        return <SectionHeading>{item.name}</SectionHeading>;
      case "affirmation":
        return (
          <View testID="affirmation-card" style={styles.card}>
            <Tappable
              label={item.affirmation.text}
              onPress={() => open(item.key)}
              style={styles.words}
            >
              <Text variant="verse">{item.affirmation.text}</Text>
            </Tappable>
            <Heart bare affirmationId={item.key} />
          </View>
        );
      case "lock":
        return (
          <Tappable
            label={`${item.count} more in ${item.name}`}
            locked
            onPress={showPaywall}
            style={styles.lock}
          >
            <LockBadge />
            <Text
              variant="small"
              colour="soft"
              style={styles.fill}
            >{`${item.count} more with full access`}</Text>
          </Tappable>
        );
    }
  };

  return (
    <List
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      ListHeaderComponent={FavouritesHint}
      ItemSeparatorComponent={CardGap}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...cardSurface(palette),
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACE.sm,
  },
  words: {
    flex: 1,
    minHeight: 64,
    justifyContent: "center",
    padding: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  lock: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingHorizontal: SPACE.md },
  fill: { flex: 1 },
}));
