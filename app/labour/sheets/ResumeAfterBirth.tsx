import type { ReactElement } from "react";

import { Confirmation } from "@/components/Confirmation";

import { useResumeSession } from "../useResumeSession";

export function ResumeAfterBirth(): ReactElement {
  return (
    <Confirmation
      icon="stopwatch-outline"
      title="Carry on timing?"
      message="This clears the time of birth. Your surges and notes stay."
      confirm="Carry on"
      onConfirm={useResumeSession()}
    />
  );
}
