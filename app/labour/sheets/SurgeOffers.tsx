import { type ReactElement, useState } from "react";

import { Notice } from "@/components/Notice";
import { useStore } from "@/lib/hooks/useStore";
import { spanText, timerText } from "@/lib/rules/durations";
import { asEnded } from "@/lib/rules/labour/corrections";
import { looksLikeBreak, recordedSeconds, type SurgeRow } from "@/lib/rules/labour/figures";
import type { Surge } from "@/lib/rules/labour/session";

/** For a surge of unknown duration: the length that the timer recorded, and one tap to count it. */
export function CountItOffer({ surge }: { surge: Surge }): ReactElement | null {
  const { editing } = useStore();
  const [refusal, setRefusal] = useState<string>();
  const seconds = recordedSeconds(surge);
  if (!surge.durationUnknown || !seconds) return null;
  if (refusal) return <Notice text={refusal} />;
  const onPress = (): void =>
    setRefusal(editing.placeSurge({ ...asEnded(surge), durationUnknown: undefined }));
  return (
    <Notice
      text={`The timer ran for ${timerText(seconds)}.`}
      action={{ label: "Count it", onPress }}
    />
  );
}

export function BreakOffer({
  surges,
  row,
}: {
  surges: readonly Surge[];
  row: SurgeRow;
}): ReactElement | null {
  const { editing } = useStore();
  const isBreak = row.breakSec !== undefined;
  if (!isBreak && !looksLikeBreak(surges, row)) return null;
  return (
    <Notice
      accent="sage"
      text={
        isBreak
          ? `After a break of ${spanText(row.breakSec)}.`
          : `After a gap of ${spanText(row.gapSec)}.`
      }
      action={{
        label: isBreak ? "Not a break" : "Mark as a break",
        onPress: () => editing.editSurge(row.surge, { breakBefore: !isBreak }),
      }}
    />
  );
}
