import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SPACE } from "@/constants/theme";
import { usePart, usePref, useStore, useValue } from "@/lib/hooks/useStore";

export function StorageNotices(): ReactElement | null {
  const { saving$, unreadable$, setPrefs } = useStore();
  const failing = usePart(saving$, (status) => status === "failing");
  const unreadable = useValue(unreadable$);
  const told = usePref("toldUnreadable");
  const untold = unreadable.some((name) => !told?.includes(name));
  if (!failing && !untold) return null;
  return (
    <View style={styles.notices}>
      {untold && (
        <Notice
          text="Something saved earlier couldn’t be opened. It has been left as it is, and you can carry on."
          action={{ label: "OK", onPress: () => setPrefs({ toldUnreadable: [...unreadable] }) }}
        />
      )}
      {failing && (
        <Notice text="Not saved yet. Your phone may be full. Keep the app open, and it will keep trying." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
});
