import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ButtonRow } from "@/components/Button";
import { Header } from "@/components/Header";
import { IconDisc } from "@/components/IconDisc";
import { RoundButton } from "@/components/RoundButton";
import { Screen } from "@/components/Screen";
import { Footer, Scroll } from "@/components/Scroll";
import { Text } from "@/components/Text";
import { LIBRARY, THEME_NAMES } from "@/constants/content/affirmations";
import type { Emblem } from "@/constants/icons";
import { SPACE } from "@/constants/theme";
import { announce } from "@/lib/device/screenReader";
import { usePart, useStore } from "@/lib/hooks/useStore";
import { type Affirmation, type AffirmationTheme, isLengthy } from "@/lib/rules/affirmations";

import { DeleteAffirmation } from "./DeleteAffirmation";
import { Heart } from "./Heart";
import { WaveBackground } from "./WaveBackground";
import { GoBack } from "../navigation/GoBack";
import type { RouteProps } from "../navigation/routes";
import { useLocks } from "../paywall/useLocks";

const EMBLEMS: Record<AffirmationTheme | "none", Emblem> = {
  calm: { icon: "leaf", accent: "sage" },
  strength: { icon: "sunny", accent: "honey" },
  surge: { icon: "boat", accent: "terracotta" },
  rest: { icon: "moon", accent: "sage" },
  baby: { icon: "flower", accent: "terracotta" },
  support: { icon: "people", accent: "honey" },
  change: { icon: "compass", accent: "sage" },
  none: { icon: "pencil", accent: "terracotta" },
};

export function AffirmationScreen({ route }: RouteProps<"Affirmation">): ReactElement {
  const { affirmations$, share } = useStore();
  const { locked, open } = useLocks();
  const [id, setId] = useState(route.params.affirmationId);
  const [deleting, setDeleting] = useState(false);
  const own = usePart(affirmations$, (collection) => collection.own);

  const readable: Affirmation[] = [...own, ...LIBRARY.filter(({ free }) => free || !locked)];
  const pages = route.params.amongIds.flatMap(
    (pageId) => readable.find((each) => each.id === pageId) ?? [],
  );
  const index = pages.findIndex((page) => page.id === id);
  const current = pages[index];
  if (!current) return <GoBack />;

  const { text, theme } = current;
  const emblem = EMBLEMS[theme ?? "none"];
  const turn = (by: number): void => {
    const next = pages.at((index + by) % pages.length) ?? current;
    setId(next.id);
    announce(next.text);
  };

  return (
    <Screen
      wash={emblem.accent}
      cover={deleting && <DeleteAffirmation affirmationId={id} />}
      onDismiss={() => setDeleting(false)}
    >
      <WaveBackground accent={emblem.accent} />
      <Header
        title={theme ? THEME_NAMES[theme] : "Your own words"}
        action={<Heart affirmationId={id} />}
      />
      <Scroll focusable style={styles.page}>
        <IconDisc {...emblem} size={64} />
        <Text
          testID="affirmation-text"
          variant={isLengthy(text) ? "cue" : "statement"}
          centred
          style={styles.words}
        >
          {text}
        </Text>
      </Scroll>
      <Footer>
        {own.some((each) => each.id === id) && (
          <ButtonRow>
            <Button
              inRow
              look="plain"
              label="Edit"
              locked={locked}
              onPress={() => open(["AffirmationEditor", { affirmationId: id }])}
            />
            <Button inRow look="plain" label="Delete" onPress={() => setDeleting(true)} />
          </ButtonRow>
        )}
        <View style={styles.controls}>
          <RoundButton
            label="Previous"
            icon="arrow-back"
            disabled={pages.length < 2}
            onPress={() => turn(-1)}
          />
          <Button inRow icon="share-outline" label="Share" onPress={() => share(text)} />
          <RoundButton
            label="Next"
            icon="arrow-forward"
            disabled={pages.length < 2}
            onPress={() => turn(1)}
          />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center", gap: SPACE.xl, paddingBottom: SPACE.xxl },
  words: { alignSelf: "stretch", paddingHorizontal: SPACE.sm },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
});
