import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { useCover } from "@/components/cover";
import { Pill, Pills } from "@/components/Pills";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";
import { SPACE } from "@/constants/theme";
import { useStore } from "@/lib/hooks/useStore";
import { checkPastTime } from "@/lib/rules/labour/corrections";
import { MILESTONES, withMilestone } from "@/lib/rules/labour/milestones";
import type { SessionNote } from "@/lib/rules/labour/session";
import { newId } from "@/lib/state/ids";

import { MomentStepper } from "./MomentStepper";
import { NoteField, useNoteText } from "./NoteField";

type Props = { sessionId: string; original: SessionNote | undefined };

/** Saves as she goes, so that the note is already in the list if a surge interrupts her. */
export function NoteSheet({ sessionId, original }: Props): ReactElement {
  const { clock, editing } = useStore();
  const { dismiss } = useCover();
  const [note, setNote] = useState(
    () => original ?? { id: newId(clock.now()), sessionId, at: clock.now(), text: "" },
  );
  const [saveTried, setSaveTried] = useState(false);

  const revise = (revised: SessionNote): void => {
    setNote(revised);
    // Emptying the field deletes nothing that was there before: only Delete Note does that.
    const kept = revised.text ? revised : original;
    if (kept) editing.putNote(kept);
    else editing.withdrawNote(revised);
  };
  // Once the note is saved, an overlong draft belongs to it rather than to the next Add Note.
  const draftKey = original || note.text ? note.id : sessionId;
  const field = useNoteText(draftKey, original?.text, (text = "") => revise({ ...note, text }));
  const error =
    field.error ?? (note.text ? undefined : "The note is empty. A word or two is enough.");

  const setTime = (at: number): string | undefined => {
    const checked = checkPastTime(at, clock.now());
    if (!checked.ok) return checked.reason;
    revise({ ...note, at });
    return undefined;
  };
  const deleteNote = (saved: SessionNote): void => {
    dismiss();
    editing.deleteNote(note.text ? note : saved);
  };

  return (
    <Sheet
      title={original ? "Your note" : "Add Note"}
      headerAction={
        original && (
          <RoundButton
            label="Delete Note"
            icon="trash-outline"
            onPress={() => deleteNote(original)}
          />
        )
      }
      footer={
        <Button look="tinted" label="Save" onPress={error ? () => setSaveTried(true) : dismiss} />
      }
    >
      {!original && (
        <Pills>
          {MILESTONES.map((milestone) => (
            <Pill
              key={milestone}
              label={milestone}
              style={styles.milestone}
              onPress={() => field.onChangeText(withMilestone(field.value, milestone))}
            />
          ))}
        </Pills>
      )}
      <NoteField {...field} error={saveTried ? error : field.error} />
      <MomentStepper label="Time" at={note.at} onChange={setTime} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  milestone: { minWidth: "45%", paddingHorizontal: SPACE.sm },
});
