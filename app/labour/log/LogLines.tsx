import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { LockBadge } from "@/components/IconDisc";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";
import { dayText, timeText } from "@/lib/rules/dates";
import type { SessionNote } from "@/lib/rules/labour/session";
import { breakText } from "@/lib/rules/labour/wording";

import { NUMBER_COLUMN } from "./SurgeLine";
import type { ShowSheet } from "../sheets/sheet";

type NoteProps = { note: SessionNote; locked: boolean; uses24Hours: boolean; show: ShowSheet };

export function NoteLine({ note, locked, uses24Hours, show }: NoteProps): ReactElement {
  const styles = useStyles();
  const time = timeText(note.at, uses24Hours);
  return (
    <Tappable
      label={`Note at ${time}: ${note.text}`}
      locked={locked}
      onPress={() => show({ kind: "note", note })}
      style={styles.line}
    >
      <View style={styles.mark}>
        <Icon name="create-outline" size={18} colour="sage" />
      </View>
      <Text colour={locked ? "quiet" : "sage"} numberOfLines={3} style={styles.words}>
        {`${time} · ${note.text}`}
      </Text>
      {locked && <LockBadge />}
    </Tappable>
  );
}

export function BreakDivider({ seconds }: { seconds: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.divider]}>
      <Icon name="pause" size={12} colour="quiet" />
      <Text variant="caption" colour="quiet">
        {breakText(seconds)}
      </Text>
    </View>
  );
}

export function DayHeading({ at }: { at: number }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="smallLabel" colour="soft" style={useStyles().day}>
      {dayText(at)}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  mark: { width: NUMBER_COLUMN },
  words: { flex: 1 },
  divider: { justifyContent: "center", gap: SPACE.sm, paddingVertical: SPACE.sm },
  day: { paddingTop: SPACE.md },
}));
