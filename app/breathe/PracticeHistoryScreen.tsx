import type { ReactElement } from "react";
import { View } from "react-native";

import { Header } from "@/components/Header";
import { List } from "@/components/List";
import { Row } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/Vignette";
import { EXERCISES } from "@/constants/content/exercises";
import { PATTERNS } from "@/constants/content/patterns";
import { PICTURES } from "@/constants/pictures";
import { SPACE } from "@/constants/theme";
import { useWall } from "@/lib/hooks/useClock";
import { useStore, useValue } from "@/lib/hooks/useStore";
import { themedStyles } from "@/lib/hooks/useTheme";
import { momentText } from "@/lib/rules/dates";
import { doneText, type PracticeLog } from "@/lib/rules/practice";

const PRACTICES = [...PATTERNS, ...EXERCISES];
const UNKNOWN = { name: "Practice", icon: "leaf", accent: "sage" } as const;

export function PracticeHistoryScreen(): ReactElement {
  const styles = useStyles();
  const wall = useWall();
  const logs = [...useValue(useStore().practice$)].reverse();

  const renderItem = ({ item: log }: { item: PracticeLog }): ReactElement => {
    const { name, icon, accent } = PRACTICES.find(({ id }) => id === log.refId) ?? UNKNOWN;
    return (
      <View testID="practice-log" accessible tabIndex={0} style={styles.line}>
        <Row
          icon={icon}
          accent={accent}
          label={name}
          value={`${doneText(log)}\n${momentText(log.startedAt, wall)}`}
        />
      </View>
    );
  };

  return (
    <Screen>
      <Header title="Your practice" />
      {logs.length > 0 ? (
        <List data={logs} keyExtractor={({ id }) => id} renderItem={renderItem} />
      ) : (
        <EmptyState
          picture={PICTURES.wellDone}
          title="Nothing here yet"
          sentence="Each breathing or pelvic floor practice is noted here, just for you."
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { paddingVertical: SPACE.xs, borderBottomWidth: 1, borderColor: palette.hairline },
}));
