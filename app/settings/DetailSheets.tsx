import { type ComponentProps, type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Sheet } from "@/components/Sheet";
import { useDraft } from "@/lib/hooks/useDraft";
import { usePref, useStore } from "@/lib/hooks/useStore";
import { checkPhoneNumber } from "@/lib/rules/phoneNumber";
import { type Checked, checkName } from "@/lib/rules/text";

type Input = ComponentProps<typeof Field>;

export const NAME_INPUT: Input = {
  label: "First name",
  placeholder: "What shall we call you?",
  autoCapitalize: "words",
  autoComplete: "given-name",
  autoCorrect: false,
  enterKeyHint: "done",
};

export const NUMBER_INPUT: Input = {
  label: "Care team’s number",
  placeholder: "As it is written in your notes",
  inputMode: "tel",
  // Autofill would offer her own number.
  autoComplete: "off",
};

type Saved = { onSaved(): void };

type Props = Saved & {
  pref: "name" | "careTeamNumber";
  purpose: string;
  input: Input;
  check(text: string): Checked<string | undefined>;
};

/** Saves only when she says so: half a phone number must never be the one that Call dials. */
function DetailSheet({ pref, purpose, input, check, onSaved }: Props): ReactElement {
  const { setPrefs } = useStore();
  const draft = useDraft(pref, usePref(pref));
  const [saveTried, setSaveTried] = useState(false);
  const checked = check(draft.text);

  const save = (): void => {
    if (!checked.ok) return setSaveTried(true);
    setPrefs({ [pref]: checked.value });
    draft.markSaved();
    onSaved();
  };

  return (
    <Sheet
      arrival="spoken"
      title={input.label}
      subtitle={purpose}
      footer={<Button look="tinted" label="Save" onPress={save} />}
    >
      <Field
        {...input}
        labelHidden
        autoFocus
        value={draft.text}
        error={saveTried && !checked.ok ? checked.reason : undefined}
        onChangeText={draft.setText}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

export function NameSheet(saved: Saved): ReactElement {
  return (
    <DetailSheet
      pref="name"
      purpose="Used only to greet you."
      input={NAME_INPUT}
      check={checkName}
      {...saved}
    />
  );
}

export function CareTeamNumberSheet(saved: Saved): ReactElement {
  return (
    <DetailSheet
      pref="careTeamNumber"
      purpose="Save it, and Call in the tracker will dial it."
      input={NUMBER_INPUT}
      check={checkPhoneNumber}
      {...saved}
    />
  );
}
