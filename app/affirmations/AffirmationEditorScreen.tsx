import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Confirmation } from "@/components/Confirmation";
import { Field } from "@/components/Field";
import { Header } from "@/components/Header";
import { Pill, Pills } from "@/components/Pills";
import { RoundButton } from "@/components/RoundButton";
import { Screen } from "@/components/Screen";
import { Footer, Scroll } from "@/components/Scroll";
import { Text } from "@/components/Text";
import { THEME_NAMES } from "@/constants/content/affirmations";
import { TYPE } from "@/constants/theme";
import { useStore } from "@/lib/hooks/useStore";
import { type Affirmation, MAX_CHARACTERS, saveOwn, THEMES } from "@/lib/rules/affirmations";
import { characterCount, tidy } from "@/lib/rules/text";
import { newId } from "@/lib/state/ids";

import { DeleteAffirmation } from "./DeleteAffirmation";
import { useLeaveGuard } from "./useLeaveGuard";
import type { RouteProps } from "../navigation/routes";
import { useLocks } from "../paywall/useLocks";

export function AffirmationEditorScreen({ route }: RouteProps<"AffirmationEditor">): ReactElement {
  const { affirmations$, clock } = useStore();
  const { locked, showPaywall } = useLocks();
  const [original] = useState(() =>
    affirmations$.get().own.find(({ id }) => id === route.params.affirmationId),
  );
  const [draft, setDraft] = useState<Affirmation>(
    () => original ?? { id: newId(clock.now()), text: "" },
  );
  const [refusal, setRefusal] = useState<string>();
  const [question, setQuestion] = useState<"delete" | "discard">();

  const ask = (about: typeof question): void => {
    Keyboard.dismiss();
    setQuestion(about);
  };
  const unsaved = original
    ? tidy(draft.text) !== original.text || draft.theme !== original.theme
    : tidy(draft.text) !== "";
  const leave = useLeaveGuard(unsaved, () => ask("discard"));

  const revise = (change: Partial<Affirmation>): void => {
    setDraft({ ...draft, ...change });
    setRefusal(undefined);
  };
  const save = (): void => {
    const saved = saveOwn(affirmations$.get(), draft, clock.now());
    if (!saved.ok) return setRefusal(saved.reason);
    affirmations$.set(saved.value);
    leave();
  };

  const questions = {
    delete: <DeleteAffirmation affirmationId={draft.id} onDeleted={leave} />,
    discard: (
      <Confirmation
        icon="pencil"
        title="Leave without saving?"
        message="What you have just written will not be kept."
        keep="Keep writing"
        confirm="Discard"
        onConfirm={leave}
      />
    ),
  };

  return (
    <Screen cover={question && questions[question]} onDismiss={() => setQuestion(undefined)}>
      <Header
        title={original ? "Your affirmation" : "New affirmation"}
        action={
          original && (
            <RoundButton label="Delete" icon="trash-outline" onPress={() => ask("delete")} />
          )
        }
      />
      <Scroll>
        <Field
          label="Affirmation"
          labelHidden
          placeholder="A few words to come back to"
          multiline
          autoFocus
          value={draft.text}
          error={refusal}
          onChangeText={(text) => revise({ text })}
          style={styles.field}
        />
        <Text
          variant="caption"
          colour={characterCount(draft.text) > MAX_CHARACTERS ? "error" : "quiet"}
          style={styles.count}
        >
          {`${characterCount(draft.text)} / ${MAX_CHARACTERS}`}
        </Text>
        <Text variant="overline" colour="quiet">
          A theme, if you like
        </Text>
        <Pills role="radiogroup" aria-label="Theme">
          {THEMES.map((theme) => (
            <Pill
              key={theme}
              role="radio"
              label={THEME_NAMES[theme]}
              chosen={theme === draft.theme}
              onPress={() => revise({ theme: theme === draft.theme ? undefined : theme })}
            />
          ))}
        </Pills>
      </Scroll>
      <Footer>
        <Button label="Save" locked={locked} onPress={locked ? showPaywall : save} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { ...TYPE.cue, minHeight: 132 },
  count: { textAlign: "right" },
});
