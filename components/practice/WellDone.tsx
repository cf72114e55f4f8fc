import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PICTURES } from "@/constants/pictures";
import { SPACE } from "@/constants/theme";
import { doneText, type PracticeLog } from "@/lib/rules/practice";

import { Button } from "../Button";
import { Card } from "../Card";
import { Message } from "../Message";
import { Footer, Scroll } from "../Scroll";
import { Vignette } from "../Vignette";

export function WellDone({ log }: { log: PracticeLog }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Scroll focusable style={styles.middle}>
        <Card testID="practice-done" style={styles.card}>
          <Vignette
            picture={PICTURES.wellDone}
            title="Well done"
            sentence="You made a little time for yourself. Stay as you are for a moment."
          />
          <Message text={doneText(log)} colour="terracotta" centred />
        </Card>
      </Scroll>
      <Footer>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: "center" },
  card: { gap: SPACE.xs, paddingVertical: SPACE.xxl },
});
