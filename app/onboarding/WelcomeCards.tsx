import { type ReactElement, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { Picture } from "@/components/Picture";
import { Screen } from "@/components/Screen";
import { Footer, Scroll } from "@/components/Scroll";
import { Text } from "@/components/Text";
import { PICTURES } from "@/constants/pictures";
import { CORNER, SPACE } from "@/constants/theme";
import { useStore } from "@/lib/hooks/useStore";
import { themedStyles, useColumnWidth, useShortScreen } from "@/lib/hooks/useTheme";

const CARDS = [
  {
    picture: PICTURES.welcomePractise,
    overline: "Cradletide",
    title: "Meet your birth one breath at a time",
    sentence: "A few quiet minutes a day now, so that a slow breath feels familiar later.",
  },
  {
    picture: PICTURES.welcomeCompanion,
    overline: "On the day",
    title: "A steady companion through each surge",
    sentence: "One big button times it, and a gentle guide breathes with you. Eyes open or shut.",
  },
  {
    picture: PICTURES.welcomePrivate,
    overline: "Only yours",
    title: "Everything stays on your phone",
    sentence: "No account, no adverts and no tracking. It works without a signal, too.",
  },
];

export function WelcomeCards({ onDone }: { onDone(): void }): ReactElement {
  const styles = useStyles();
  const { setPrefs, timing } = useStore();
  const width = useColumnWidth();
  const shortScreen = useShortScreen();
  const pictureHeight = useWindowDimensions().height * (shortScreen ? 0.38 : 0.48);
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);

  const next = (): void => {
    if (page === CARDS.length - 1) return onDone();
    setPage(page + 1);
    pager.current?.scrollTo({ x: (page + 1) * width });
  };
  // Only a card that has come to rest counts, so a scroll under way cannot undo Continue.
  const settle = (offset: number): void => {
    const nearest = Math.round(offset / width);
    if (Math.abs(offset - nearest * width) < 0.5) setPage(nearest);
  };
  const startTiming = (): void => {
    timing.startSession();
    setPrefs({ onboarded: true });
  };

  return (
    <Screen bleed="top">
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => settle(nativeEvent.contentOffset.x)}
      >
        {CARDS.map(({ picture, overline, title, sentence }, index) => (
          <View
            key={title}
            aria-hidden={index !== page}
            inert={index !== page}
            style={[styles.card, { width }]}
          >
            <Scroll focusable style={styles.words}>
              <Picture of={picture} style={[styles.picture, { height: pictureHeight }]} />
              <Text variant="overline" colour="quiet">
                {overline}
              </Text>
              <Text role="heading" variant={shortScreen ? "title" : "hero"}>
                {title}
              </Text>
              <Text variant={shortScreen ? "body" : "article"} colour="soft">
                {sentence}
              </Text>
            </Scroll>
          </View>
        ))}
      </ScrollView>
      <Footer>
        <View style={styles.dots}>
          {CARDS.map(({ title }, index) => (
            <View key={title} style={[styles.dot, index === page && styles.currentDot]} />
          ))}
        </View>
        <Button label="Continue" onPress={next} />
        <Button look="plain" label="I’m in labour now" onPress={startTiming} />
      </Footer>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { height: "100%" },
  words: { gap: SPACE.sm, paddingBottom: 0 },
  picture: { marginHorizontal: -SPACE.gutter, marginBottom: SPACE.md },
  dots: { flexDirection: "row", justifyContent: "center", gap: 6, paddingBottom: SPACE.md },
  dot: { width: 8, height: 8, borderRadius: CORNER.pill, backgroundColor: palette.hairline },
  currentDot: { width: 24, backgroundColor: palette.wave },
}));
