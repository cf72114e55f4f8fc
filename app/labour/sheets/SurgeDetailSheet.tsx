import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { useCover } from "@/components/cover";
import { Sheet } from "@/components/Sheet";
import { SPACE } from "@/constants/theme";
import { useStore, useUses24Hours } from "@/lib/hooks/useStore";
import { timeText } from "@/lib/rules/dates";
import { timerText } from "@/lib/rules/durations";
import type { SurgeRow } from "@/lib/rules/labour/figures";

import { LockedNoteField, NoteField, useNoteText } from "./NoteField";
import { LockedSensation, SensationSlider } from "./SensationSlider";
import type { SessionProps } from "./sheet";
import { BreakOffer, CountItOffer } from "./SurgeOffers";
import { useLocks } from "../../paywall/useLocks";

type Props = SessionProps & { row: SurgeRow; justEnded: boolean };

export function SurgeDetailSheet({ session, show, row, justEnded }: Props): ReactElement {
  const { surge, number, durationSec } = row;
  const { editing } = useStore();
  const { dismiss } = useCover();
  const { locked, showPaywall } = useLocks();
  const began = timeText(surge.startAt, useUses24Hours());
  const noteText = useNoteText(surge.id, surge.note, (note) => editing.editSurge(surge, { note }));

  const name = justEnded ? "That one" : `Surge ${number}`;
  const remove = (): void => {
    dismiss();
    editing.deleteSurge(surge);
  };

  return (
    <Sheet
      arrival={justEnded ? "silent" : "focused"}
      title={
        durationSec === undefined
          ? `Surge ${number}, length not known`
          : `${name} lasted ${timerText(durationSec)}`
      }
      subtitle={`Began at ${began}.${justEnded ? " Rest now." : ""}`}
    >
      <View style={styles.links}>
        <Button
          look="plain"
          label="Adjust times"
          onPress={() => show({ kind: "times", surgeId: surge.id })}
        />
        <Button look="plain" label="Delete Surge" onPress={remove} />
      </View>
      <CountItOffer surge={surge} />
      <BreakOffer surges={session.surges} row={row} />
      {locked ? (
        <>
          <LockedSensation value={surge.sensation} onPress={showPaywall} />
          <LockedNoteField text={surge.note} onPress={showPaywall} />
        </>
      ) : (
        <>
          <SensationSlider
            value={surge.sensation}
            onChange={(sensation) => editing.editSurge(surge, { sensation })}
          />
          <NoteField {...noteText} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Pulled out by the buttons' own padding, so that their words line up with the sheet's.
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -SPACE.lg,
    marginVertical: -SPACE.sm,
  },
});
