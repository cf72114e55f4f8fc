import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/components/Button";
import { useCover } from "@/components/cover";
import { Sheet } from "@/components/Sheet";
import { useStore } from "@/lib/hooks/useStore";
import { outcomeText } from "@/lib/rules/labour/wording";

export function EndSessionSheet(): ReactElement {
  const { timing } = useStore();
  const { dismiss } = useCover();
  return (
    <Sheet title="End Session" subtitle="Your record is kept either way.">
      <ButtonRow>
        {(["birth", "stopped"] as const).map((state) => (
          <Button
            key={state}
            inRow
            look="tinted"
            label={outcomeText({ state })}
            onPress={() => timing.endSession(state)}
          />
        ))}
      </ButtonRow>
      <Button look="plain" label="Not yet" onPress={dismiss} />
    </Sheet>
  );
}
