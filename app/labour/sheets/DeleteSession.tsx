import type { ReactElement } from "react";

import { Confirmation } from "@/components/Confirmation";
import { useStore } from "@/lib/hooks/useStore";
import { dateText } from "@/lib/rules/dates";
import { type LabourSession, timingSince } from "@/lib/rules/labour/session";

export function DeleteSession({ session }: { session: LabourSession }): ReactElement {
  const { editing } = useStore();
  return (
    <Confirmation
      title="Delete this session?"
      message={`Its surges and notes, from ${dateText(timingSince(session))}, will be gone for good.`}
      confirm="Delete"
      onConfirm={() => editing.deleteSession(session)}
    />
  );
}
