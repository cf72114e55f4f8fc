import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { useCover } from "@/components/cover";
import { Message } from "@/components/Message";
import { RowGroup, SwitchRow } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { useStore, useUses24Hours } from "@/lib/hooks/useStore";
import { exactTimeText } from "@/lib/rules/dates";
import { timerText } from "@/lib/rules/durations";
import {
  asEnded,
  type EndedSurge,
  guessMissedSurge,
  lengthened,
  moved,
} from "@/lib/rules/labour/corrections";
import { durationOf, type SurgeRow } from "@/lib/rules/labour/figures";
import type { LabourSession } from "@/lib/rules/labour/session";
import { newId } from "@/lib/state/ids";

import type { SessionProps } from "./sheet";
import { Stepper } from "./Stepper";

type SteppersProps = {
  session: LabourSession;
  draft: EndedSurge;
  refusal: string | undefined;
  onChange(draft: EndedSurge): void;
};

function TimeSteppers({ session, draft, refusal, onChange }: SteppersProps): ReactElement {
  return (
    <>
      <Stepper
        label="Began"
        of="time"
        value={exactTimeText(draft.startAt, useUses24Hours())}
        steps={[10, 60]}
        onStep={(by) => onChange(moved(draft, by))}
      />
      <Stepper
        label="Lasted"
        of="length"
        value={timerText(durationOf(draft))}
        steps={[5, 30]}
        onStep={(by) => onChange(lengthened(draft, by, session.surges))}
      />
      <Message colour="error" text={refusal} />
    </>
  );
}

/** Each step is saved at once, unless it is refused; she can step on past the obstacle. */
export function AdjustTimesSheet({
  session,
  show,
  row,
}: SessionProps & { row: SurgeRow }): ReactElement {
  const { surge } = row;
  const { editing } = useStore();
  const [refused, setRefused] = useState<{ draft: EndedSurge; reason: string }>();
  const draft = refused?.draft ?? asEnded(surge);

  const change = (next: EndedSurge): void => {
    const reason = editing.placeSurge(next);
    setRefused(reason ? { draft: next, reason } : undefined);
  };

  return (
    <Sheet
      title="Adjust times"
      footer={
        <Button
          look="tinted"
          label={refused ? "Drop that change" : "Done"}
          onPress={() => show({ kind: "surge", surgeId: surge.id })}
        />
      }
    >
      <TimeSteppers session={session} draft={draft} refusal={refused?.reason} onChange={change} />
      <RowGroup>
        <SwitchRow
          icon="help"
          accent="honey"
          label="Duration unknown"
          on={draft.durationUnknown === true}
          onChange={(durationUnknown) => change({ ...draft, durationUnknown })}
        />
        {(row.gapSec ?? row.breakSec) !== undefined && !refused && (
          <SwitchRow
            icon="pause"
            accent="sage"
            label="A break came before it"
            on={row.breakSec !== undefined}
            onChange={(breakBefore) => editing.editSurge(surge, { breakBefore })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

export function MissedSurgeSheet({ session }: { session: LabourSession }): ReactElement {
  const { clock, editing } = useStore();
  const { dismiss } = useCover();
  const [draft, setDraft] = useState(() =>
    guessMissedSurge(session, newId(clock.now()), clock.now()),
  );
  const [refusal, setRefusal] = useState<string>();

  const change = (next: EndedSurge): void => {
    setDraft(next);
    setRefusal(undefined);
  };
  const add = (): void => {
    const reason = editing.placeSurge(draft);
    if (reason) setRefusal(reason);
    else dismiss();
  };

  return (
    <Sheet
      title="Add a missed surge"
      subtitle="Here is a guess. Roughly right is fine."
      footer={<Button look="tinted" label="Add surge" onPress={add} />}
    >
      <TimeSteppers session={session} draft={draft} refusal={refusal} onChange={change} />
    </Sheet>
  );
}
