import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Footer, Scroll } from "@/components/Scroll";
import { Vignette } from "@/components/Vignette";
import { PICTURES } from "@/constants/pictures";
import { SPACE } from "@/constants/theme";
import { useStore } from "@/lib/hooks/useStore";
import { checkName } from "@/lib/rules/text";

import { NAME_INPUT } from "../settings/DetailSheets";
import { DueDatePicker, DueDateRow } from "../settings/DueDate";

export function AboutYou(): ReactElement {
  const { setPrefs } = useStore();
  const [typed, setTyped] = useState("");
  const [picking, setPicking] = useState(false);
  const name = checkName(typed);

  const pickDate = (): void => {
    Keyboard.dismiss();
    setPicking(true);
  };

  return (
    <Screen cover={picking && <DueDatePicker />} onDismiss={() => setPicking(false)}>
      <Scroll style={styles.form}>
        <Vignette
          picture={PICTURES.ownWords}
          headingLevel={1}
          title="A little about you"
          sentence="Both are optional, and you can change them later in Settings."
        />
        <Field
          {...NAME_INPUT}
          value={typed}
          onChangeText={setTyped}
          error={name.ok ? undefined : name.reason}
        />
        <RowGroup>
          <DueDateRow onPress={pickDate} />
        </RowGroup>
      </Scroll>
      <Footer>
        <Button
          label="Continue"
          onPress={() => name.ok && setPrefs({ name: name.value, onboarded: true })}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingTop: SPACE.xl },
});
