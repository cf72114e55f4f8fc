import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { announce } from "@/lib/device/screenReader";
import { counted } from "@/lib/rules/durations";
import { MAX_ROUNDS, MIN_ROUNDS } from "@/lib/rules/practice";

import { RoundButton } from "./RoundButton";
import { Text } from "./Text";

type Props = { rounds: number; caption?: string; onChange(rounds: number): void };

export function RoundsPicker({ rounds, caption, onChange }: Props): ReactElement {
  const step = (by: number): void => {
    onChange(rounds + by);
    announce(counted(rounds + by, "round"));
  };
  return (
    <View style={styles.picker}>
      <RoundButton
        label="Fewer rounds"
        testID="rounds-less"
        icon="remove"
        disabled={rounds <= MIN_ROUNDS}
        onPress={() => step(-1)}
      />
      <View style={styles.value}>
        <Text variant="heading" centred>
          {counted(rounds, "round")}
        </Text>
        {caption && (
          <Text variant="small" colour="soft" centred>
            {caption}
          </Text>
        )}
      </View>
      <RoundButton
        label="More rounds"
        testID="rounds-more"
        icon="add"
        disabled={rounds >= MAX_ROUNDS}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  value: { flex: 1 },
});
