import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import markByDay from "@/assets/identity/splash-day.png";
import markByNight from "@/assets/identity/splash-night.png";
import { Card } from "@/components/Card";
import { Header } from "@/components/Header";
import { Picture } from "@/components/Picture";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";

const TOPICS = [
  {
    heading: "Your privacy",
    text: "What you record stays on this phone. There is no account, no analytics and no advertising, and we never see any of it. The app goes online only to talk to your app store about a purchase. On an iPhone, your own backup of the phone may include it.",
  },
  {
    heading: "Not medical advice",
    text: "Cradletide gives no medical advice. It shows you numbers and never judges them. If you are unsure or worried about anything, call your care team, day or night.",
  },
  {
    heading: "With thanks",
    text: "The typefaces are Outfit, by the Outfit Project Authors, and Manrope, by the Manrope Project Authors, both under the SIL Open Font License. The icons are Ionicons, by Ionic, under the MIT License.",
  },
];

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <Header title="About" />
      <Scroll focusable>
        <View style={styles.identity}>
          <Picture of={{ day: markByDay, night: markByNight }} style={styles.mark} />
          <Text variant="title">Cradletide</Text>
          <Text variant="small" colour="quiet">{`Version ${Constants.expoConfig?.version}`}</Text>
        </View>
        {TOPICS.map(({ heading, text }) => (
          <Card key={heading} style={styles.topic}>
            <Text role="heading" aria-level={2} variant="subheading">
              {heading}
            </Text>
            <Text colour="soft">{text}</Text>
          </Card>
        ))}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingBottom: SPACE.sm },
  mark: { width: 88, height: 88, marginBottom: SPACE.sm },
  topic: { gap: SPACE.xs },
});
