import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type Accent, CORNER, SPACE } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";

import { Button } from "./Button";
import { Message } from "./Message";

type Props = { text: string; accent?: Accent; action?: { label: string; onPress(): void } };

/** A quiet line that interrupts nothing. */
export function Notice({ text, accent = "honey", action }: Props): ReactElement {
  const backgroundColor = usePalette()[`${accent}Tint`];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Message text={text} colour={accent} />
      </View>
      {action && <Button look="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    borderRadius: CORNER.field,
  },
  // Below `flexBasis`, as with large text, the action wraps onto its own line.
  message: {
    flexGrow: 1,
    flexBasis: "45%",
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.md,
  },
});
