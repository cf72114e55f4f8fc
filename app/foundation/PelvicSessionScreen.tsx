import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Bullets } from "@/components/Bullets";
import { Card } from "@/components/Card";
import { Picture } from "@/components/Picture";
import type { GuidePictureProps } from "@/components/practice/PracticeGuide";
import { PracticeIntro } from "@/components/practice/PracticeIntro";
import { PracticeScreen } from "@/components/practice/PracticeScreen";
import { EXERCISES, PELVIC_GUIDANCE } from "@/constants/content/exercises";
import { ARTICLE_PICTURES } from "@/constants/pictures";
import { CORNER, SPACE } from "@/constants/theme";
import { byId } from "@/lib/rules/byId";
import { counted, lengthText } from "@/lib/rules/durations";
import { pelvicPlan } from "@/lib/rules/exercises";
import { planSeconds } from "@/lib/rules/practice";

import { CountdownRing } from "./CountdownRing";
import { ElevatorGauge } from "./ElevatorGauge";
import type { RouteProps } from "../navigation/routes";

const PICTURE_ASPECT_RATIO = 7 / 4;

export function PelvicSessionScreen({ route }: RouteProps<"PelvicSession">): ReactElement {
  const exercise = byId(EXERCISES, route.params.exerciseId);
  const plan = pelvicPlan(exercise);

  const drawPicture = ({ guide, size }: GuidePictureProps): ReactElement =>
    exercise.type === "elevator" ? (
      <View style={styles.sideBySide}>
        <ElevatorGauge guide={guide} levels={exercise.levels} height={size} />
        <CountdownRing guide={guide} size={size * 0.7} />
      </View>
    ) : (
      <CountdownRing guide={guide} size={size * 0.86} />
    );

  return (
    <PracticeScreen title={exercise.name} wash="sage" plan={plan} drawPicture={drawPicture}>
      <PracticeIntro
        drawPicture={(size) => (
          <Picture
            of={ARTICLE_PICTURES["meeting-your-pelvic-floor"]}
            style={[styles.picture, { maxWidth: size * PICTURE_ASPECT_RATIO }]}
          />
        )}
        heading={`${counted(plan.rounds, "repetition")} · ${lengthText(planSeconds(plan))}`}
        about={exercise.about}
      />
      <Card>
        <Bullets items={PELVIC_GUIDANCE} variant="small" />
      </Card>
    </PracticeScreen>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: CORNER.card },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: SPACE.xl },
});
