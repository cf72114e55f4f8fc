import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { CORNER, SPACE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";
import { timeText } from "@/lib/rules/dates";
import { timerText } from "@/lib/rules/durations";
import type { SurgeRow } from "@/lib/rules/labour/figures";
import { spokenRow } from "@/lib/rules/labour/wording";

import type { ShowSheet } from "../sheets/sheet";

/** The width of the column of surge numbers, to which notes are indented. */
export const NUMBER_COLUMN = 34;

export function ColumnHeadings(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.columns, styles.headings]}>
      <View style={styles.number} />
      {(["Began", "Lasted", "Gap"] as const).map((heading) => (
        <Text
          key={heading}
          variant="overline"
          colour="quiet"
          style={heading === "Began" ? styles.began : styles.figure}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
}

type Props = SurgeRow & { uses24Hours: boolean; show: ShowSheet };

/** Takes the row's fields one by one, so that a new surge leaves the other rows undrawn. */
export const SurgeLine = memo(function SurgeLine({
  uses24Hours,
  show,
  ...row
}: Props): ReactElement {
  const styles = useStyles();
  const { surge } = row;
  return (
    <Tappable
      testID="surge-row"
      label={spokenRow(row, uses24Hours)}
      onPress={() => show({ kind: "surge", surgeId: surge.id })}
      style={styles.line}
    >
      <View style={styles.columns}>
        <Text variant="caption" colour="quiet" style={styles.number}>
          {row.number}
        </Text>
        <Text style={styles.began}>{timeText(surge.startAt, uses24Hours)}</Text>
        <Text variant="figure" style={styles.figure}>
          {timerText(row.durationSec)}
        </Text>
        <Text variant="figure" style={styles.figure}>
          {timerText(row.gapSec)}
        </Text>
        {surge.sensation !== undefined && (
          <View style={styles.sensation}>
            <Text variant="smallLabel" colour="terracotta" centred>
              {surge.sensation}
            </Text>
          </View>
        )}
      </View>
      {surge.note !== undefined && (
        <Text variant="small" colour="soft" numberOfLines={2} style={styles.note}>
          {surge.note}
        </Text>
      )}
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  line: { paddingVertical: SPACE.md, borderBottomWidth: 1, borderColor: palette.hairline },
  // Minimum widths line the columns up, and let large text wrap instead of colliding.
  columns: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  headings: { paddingTop: SPACE.lg },
  number: { minWidth: NUMBER_COLUMN, paddingRight: 2 },
  began: { minWidth: "29%", paddingRight: SPACE.sm },
  figure: { minWidth: "22%", paddingRight: SPACE.sm },
  sensation: {
    minWidth: 38,
    marginLeft: "auto",
    paddingVertical: 2,
    borderRadius: CORNER.pill,
    backgroundColor: palette.terracottaTint,
  },
  note: { paddingLeft: NUMBER_COLUMN, paddingTop: 2 },
}));
