import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SPACE } from "@/constants/theme";
import { useFullAccess } from "@/lib/hooks/useAccess";
import { usePref, useStore } from "@/lib/hooks/useStore";

/** Waits for full access, since a surge shows no affirmation without it. */
export function FavouritesHint(): ReactElement | null {
  const { setPrefs } = useStore();
  const seen = usePref("favouritesHintSeen");
  if (!useFullAccess() || seen) return null;
  return (
    <View style={styles.hint}>
      <Notice
        accent="sage"
        text="Your favourites and your own words come first during a surge."
        action={{ label: "Got it", onPress: () => setPrefs({ favouritesHintSeen: true }) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: SPACE.md },
});
