import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/RoundButton";
import { LinkRow } from "@/components/Rows";
import type { Emblem } from "@/constants/icons";
import { SPACE } from "@/constants/theme";
import { useStore } from "@/lib/hooks/useStore";

type Props = Emblem & {
  pref: "name" | "dueDate" | "careTeamNumber";
  label: string;
  value: string | undefined;
  onPress(): void;
};

/** An optional detail about her, which she can change or clear. */
export function DetailRow({ pref, value, ...row }: Props): ReactElement {
  const { drafts, setPrefs } = useStore();
  const clearValue = (): void => {
    drafts.delete(pref);
    setPrefs({ [pref]: undefined });
  };
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <LinkRow {...row} value={value ?? "Not set"} bare={value !== undefined} />
      </View>
      {value !== undefined && (
        <View style={styles.clear}>
          <RoundButton
            bare
            icon="close-circle-outline"
            colour="quiet"
            label={`Clear ${row.label.toLowerCase()}`}
            onPress={clearValue}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  link: { flex: 1 },
  clear: { marginRight: -SPACE.md },
});
