import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Pill, Pills } from "@/components/Pills";
import { RoundsPicker } from "@/components/RoundsPicker";
import { Row, RowGroup, SwitchRow } from "@/components/Rows";
import { SPACE } from "@/constants/theme";
import { useStore, useValue } from "@/lib/hooks/useStore";

const APPEARANCES = [
  { appearance: "system", label: "As the phone" },
  { appearance: "day", label: "Day" },
  { appearance: "night", label: "Night" },
] as const;

export function ComfortGroup(): ReactElement {
  const { prefs$, setPrefs } = useStore();
  const prefs = useValue(prefs$);
  return (
    <RowGroup>
      <SwitchRow
        icon="hand-left-outline"
        accent="sage"
        label="Haptics"
        on={prefs.hapticsOn}
        onChange={(hapticsOn) => setPrefs({ hapticsOn })}
      />
      <SwitchRow
        icon="volume-medium-outline"
        accent="sage"
        label="Sound"
        on={prefs.soundOn}
        onChange={(soundOn) => setPrefs({ soundOn })}
      />
      <View style={styles.withControl}>
        <Row icon="moon-outline" accent="honey" label="Appearance" />
        <Pills role="radiogroup" aria-label="Appearance">
          {APPEARANCES.map(({ appearance, label }) => (
            <Pill
              key={label}
              role="radio"
              label={label}
              chosen={appearance === prefs.appearance}
              onPress={() => setPrefs({ appearance })}
            />
          ))}
        </Pills>
      </View>
      <View style={styles.withControl}>
        <Row icon="repeat" accent="terracotta" label="Default breathing rounds" />
        <RoundsPicker
          rounds={prefs.defaultRounds}
          onChange={(defaultRounds) => setPrefs({ defaultRounds })}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  withControl: { paddingBottom: SPACE.lg },
});
