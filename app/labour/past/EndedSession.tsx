import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/components/Button";
import { useWall } from "@/lib/hooks/useClock";
import { usePart, useStore } from "@/lib/hooks/useStore";
import { resumableSession } from "@/lib/rules/labour/history";
import { closingFacts } from "@/lib/rules/labour/summary";

import { useRoutes } from "../../navigation/routes";
import { Facts } from "../Facts";
import type { SessionProps } from "../sheets/sheet";
import { useShareSummary } from "../useShareSummary";

/** How a session went and what she can do with it, on the closing card and in Past Sessions. */
export function EndedSession({ session, show }: SessionProps): ReactElement {
  const { sessions$, timing } = useStore();
  const routes = useRoutes();
  const shareSummary = useShareSummary();
  const resumable = usePart(sessions$, resumableSession) === session;
  const carryOn = (): void => {
    timing.carryOn();
    routes.navigate("Home", { screen: "Labour" }, { pop: true });
  };
  return (
    <>
      <ButtonRow>
        <Button inRow look="tinted" label="Share Summary" onPress={() => shareSummary(session)} />
        {resumable && <Button inRow look="tinted" label="Carry on timing" onPress={carryOn} />}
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
