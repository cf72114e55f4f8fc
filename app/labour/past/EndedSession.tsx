import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/components/Button";
import { useWall } from "@/lib/hooks/useClock";
import { usePart, useStore } from "@/lib/hooks/useStore";
import { resumableSession } from "@/lib/rules/labour/history";
import { closingFacts } from "@/lib/rules/labour/summary";

import { Facts } from "../Facts";
import type { SessionProps } from "../sheets/sheet";
import { useResumeSession } from "../useResumeSession";
import { useShareSummary } from "../useShareSummary";

/** How a session went and what she can do with it, on the closing card and in Past Sessions. */
export function EndedSession({ session, show }: SessionProps): ReactElement {
  const { sessions$ } = useStore();
  const resumeSession = useResumeSession();
  const shareSummary = useShareSummary();
  const resumable = usePart(sessions$, resumableSession) === session;
  // Resuming clears the time of birth. On the closing card that only undoes the last tap.
  const needsConfirmation = session.state === "birth" && !session.closingCardOpen;
  const handleResume = needsConfirmation ? (): void => show({ kind: "resume" }) : resumeSession;
  return (
    <>
      <ButtonRow>
        <Button inRow look="tinted" label="Share Summary" onPress={() => shareSummary(session)} />
        {resumable && <Button inRow look="tinted" label="Carry on timing" onPress={handleResume} />}
      </ButtonRow>
      <Facts facts={closingFacts(session, useWall())} />
      <ButtonRow>
        {session.state === "birth" && (
          <Button
            inRow
            look="plain"
            label="Adjust time of birth"
            onPress={() => show({ kind: "birthTime" })}
          />
        )}
        <Button
          inRow
          look="plain"
          label="Delete Session"
          onPress={() => show({ kind: "deleteSession" })}
        />
      </ButtonRow>
    </>
  );
}
