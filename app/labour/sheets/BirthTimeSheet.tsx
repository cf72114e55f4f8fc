import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useCover } from "@/components/cover";
import { Sheet } from "@/components/Sheet";
import { useStore } from "@/lib/hooks/useStore";
import { type LabourSession, timingUntil } from "@/lib/rules/labour/session";

import { MomentStepper } from "./MomentStepper";

export function BirthTimeSheet({ session }: { session: LabourSession }): ReactElement {
  const { editing } = useStore();
  const { dismiss } = useCover();
  return (
    <Sheet
      title="Time of birth"
      subtitle="Few people reach for a phone at that moment."
      footer={<Button label="Done" onPress={dismiss} />}
    >
      <MomentStepper
        label="Born at"
        at={timingUntil(session)}
        onChange={(at) => editing.setBirthTime(session, at)}
      />
    </Sheet>
  );
}
