import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeading } from "@/components/Header";
import { IconDisc } from "@/components/IconDisc";
import { CardGap, List } from "@/components/List";
import { ListCard } from "@/components/ListCard";
import { Picture } from "@/components/Picture";
import { ARTICLES } from "@/constants/content/articles";
import { EXERCISES } from "@/constants/content/exercises";
import { ARTICLE_PICTURES } from "@/constants/pictures";
import { CORNER, SPACE } from "@/constants/theme";
import { useToday } from "@/lib/hooks/useClock";
import { useStore, useValue } from "@/lib/hooks/useStore";
import { type Article, readingTimeText } from "@/lib/rules/articles";
import { lengthText } from "@/lib/rules/durations";
import { pelvicPlan } from "@/lib/rules/exercises";
import { planSeconds, timesToday } from "@/lib/rules/practice";

import { TabScreen } from "../navigation/TabScreen";
import { useLocks } from "../paywall/useLocks";

function Exercises(): ReactElement {
  const { locked, open } = useLocks();
  const logs = useValue(useStore().practice$);
  const today = useToday();
  return (
    <View style={styles.exercises}>
      <SectionHeading>Pelvic floor</SectionHeading>
      {EXERCISES.map((exercise) => (
        <ListCard
          key={exercise.id}
          leading={<IconDisc icon={exercise.icon} accent={exercise.accent} />}
          title={exercise.name}
          lines={[
            lengthText(planSeconds(pelvicPlan(exercise))),
            exercise.purpose,
            timesToday(logs, exercise.id, today),
          ].filter((line) => line !== undefined)}
          locked={locked && !exercise.free}
          onPress={() => open(["PelvicSession", { exerciseId: exercise.id }], exercise)}
        />
      ))}
      <SectionHeading>Articles</SectionHeading>
    </View>
  );
}

export function FoundationScreen(): ReactElement {
  const { locked, open } = useLocks();
  const renderItem = ({ item: article }: { item: Article }): ReactElement => (
    <ListCard
      leading={<Picture of={ARTICLE_PICTURES[article.id]} style={styles.thumbnail} />}
      title={article.title}
      lines={[readingTimeText(article)]}
      locked={locked && !article.free}
      onPress={() => open(["Article", { articleId: article.id }], article)}
    />
  );
  return (
    <TabScreen>
      <List
        data={ARTICLES}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={Exercises}
        ItemSeparatorComponent={CardGap}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  exercises: { gap: SPACE.md, paddingBottom: SPACE.md },
  thumbnail: { width: 68, height: 68, margin: -6, marginRight: 0, borderRadius: CORNER.field },
});
