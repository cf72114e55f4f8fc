import { type ReactElement, useState } from "react";

import { Message } from "@/components/Message";
import { useWall } from "@/lib/hooks/useClock";
import { momentText } from "@/lib/rules/dates";

import { Stepper } from "./Stepper";

type Props = {
  label: string;
  at: number;
  /** Returns the reason, if the new time is refused. */
  onChange(at: number): string | undefined;
};

/** Sets a time of day by minutes and quarter hours. */
export function MomentStepper({ label, at, onChange }: Props): ReactElement {
  const [refusal, setRefusal] = useState<string>();
  return (
    <>
      <Stepper
        label={label}
        of="time"
        value={momentText(at, useWall())}
        steps={[60, 15 * 60]}
        onStep={(by) => setRefusal(onChange(at + by))}
      />
      <Message colour="error" text={refusal} />
    </>
  );
}
