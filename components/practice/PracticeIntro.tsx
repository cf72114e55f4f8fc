import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useShortScreen } from "@/lib/hooks/useTheme";

import { Text } from "../Text";

type Props = { drawPicture(size: number): ReactNode; heading: string; about: string };

/** What an exercise is for, shown before Start. */
export function PracticeIntro({ drawPicture, heading, about }: Props): ReactElement {
  return (
    <View style={styles.intro}>
      {drawPicture(useShortScreen() ? 88 : 220)}
      <Text variant="heading" centred style={styles.heading}>
        {heading}
      </Text>
      <Text colour="soft" centred>
        {about}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACE.xs },
  heading: { marginTop: SPACE.md },
});
