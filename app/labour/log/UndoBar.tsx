import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SPACE } from "@/constants/theme";
import { useClock } from "@/lib/hooks/useClock";
import { useStore, useValue } from "@/lib/hooks/useStore";
import { MINUTE } from "@/lib/rules/durations";

// Long enough to outlast a surge that comes straight after a slip of the thumb.
const OFFERED_FOR = 2 * MINUTE;

export function UndoBar({ sessionId }: { sessionId: string }): ReactElement | null {
  const deletion = useValue(useStore().editing.deletion$);
  const offered = useClock(
    (now) => deletion?.sessionId === sessionId && now - deletion.at < OFFERED_FOR,
    {
      every: OFFERED_FOR,
      from: deletion?.at,
      running: deletion !== undefined,
    },
  );
  if (!deletion || !offered) return null;
  return (
    <View style={styles.bar}>
      <Notice
        accent="sage"
        text={`${deletion.what} deleted`}
        action={{ label: "Undo", onPress: deletion.undo }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
});
