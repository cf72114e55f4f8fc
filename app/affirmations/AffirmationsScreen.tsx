import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Pill, Pills } from "@/components/Pills";
import { Footer } from "@/components/Scroll";
import { EmptyState } from "@/components/Vignette";
import { PICTURES } from "@/constants/pictures";
import { SPACE } from "@/constants/theme";
import { usePart, useStore } from "@/lib/hooks/useStore";

import { AffirmationList } from "./AffirmationList";
import { HeartToggle } from "./Heart";
import { libraryItems, ownItems } from "./listItems";
import { TabScreen } from "../navigation/TabScreen";
import { useLocks } from "../paywall/useLocks";

const SEGMENTS = ["Library", "Mine"] as const;

const NO_FAVOURITES = {
  title: "No favourites here yet",
  sentence: "Tap the heart beside any words that speak to you.",
};
const NONE_OF_HER_OWN = {
  title: "In your own words",
  sentence: "What would you most like to hear on the day? Write it down, and it will be here.",
};

export function AffirmationsScreen(): ReactElement {
  const { affirmations$ } = useStore();
  const { locked, open } = useLocks();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("Library");
  const [favouritesOnly, setFavouritesOnly] = useState(false);
  const own = usePart(affirmations$, (collection) => collection.own);
  // Unfiltered, the list does not depend on her favourites, so a heart draws only itself.
  const onlyIds = usePart(affirmations$, ({ favouriteIds }) =>
    favouritesOnly ? favouriteIds : undefined,
  );
  const items = segment === "Mine" ? ownItems(own, onlyIds) : libraryItems(locked, onlyIds);

  return (
    <TabScreen>
      <View style={styles.filters}>
        <Pills role="tablist" style={styles.segments}>
          {SEGMENTS.map((name) => (
            <Pill
              key={name}
              role="tab"
              label={name}
              chosen={name === segment}
              style={styles.segment}
              onPress={() => setSegment(name)}
            />
          ))}
        </Pills>
        <HeartToggle
          label="Favourites only"
          on={favouritesOnly}
          onPress={() => setFavouritesOnly(!favouritesOnly)}
        />
      </View>
      {items.length > 0 ? (
        <AffirmationList key={`${segment} ${favouritesOnly}`} items={items} />
      ) : (
        <EmptyState
          picture={PICTURES.ownWords}
          {...(favouritesOnly ? NO_FAVOURITES : NONE_OF_HER_OWN)}
        />
      )}
      {segment === "Mine" && (
        <Footer>
          <Button
            testID="add-affirmation"
            icon="add"
            label="Write your own"
            locked={locked}
            onPress={() => {
              // Or the one that she is about to write would seem not to have been saved.
              setFavouritesOnly(false);
              open(["AffirmationEditor", {}]);
            }}
          />
        </Footer>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.md,
  },
  segments: { flex: 1 },
  segment: { minWidth: "40%" },
});
