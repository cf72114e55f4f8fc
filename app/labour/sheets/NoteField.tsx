import type { ReactElement } from "react";

import { Field, fieldSurface } from "@/components/Field";
import { LockBadge } from "@/components/IconDisc";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { useDraft } from "@/lib/hooks/useDraft";
import { themedStyles } from "@/lib/hooks/useTheme";
import { checkNote } from "@/lib/rules/text";

const PLACEHOLDER = "Add a note";

type NoteText = { value: string; error?: string; onChangeText(text: string): void };

/** Saves a note as she types it. Text that is too long to save is held as a draft. */
export function useNoteText(
  field: string,
  saved: string | undefined,
  save: (note: string | undefined) => void,
): NoteText {
  const draft = useDraft(field, saved);
  const current = checkNote(draft.text);
  return {
    value: draft.text,
    error: current.ok ? undefined : current.reason,
    onChangeText(text) {
      draft.setText(text);
      const checked = checkNote(text);
      if (!checked.ok) return;
      draft.markSaved();
      save(checked.value);
    },
  };
}

export function NoteField(text: NoteText): ReactElement {
  return <Field label="Note" labelHidden placeholder={PLACEHOLDER} multiline {...text} />;
}

export function LockedNoteField({
  text,
  onPress,
}: {
  text?: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable label={text ?? PLACEHOLDER} locked onPress={onPress} style={styles.field}>
      <Text colour="quiet" style={styles.words}>
        {text ?? PLACEHOLDER}
      </Text>
      <LockBadge />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { ...fieldSurface(palette), flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
}));
