import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useStore, useUses24Hours } from "@/lib/hooks/useStore";
import { useSurgeControl } from "@/lib/hooks/useSurgeControl";
import { timeText } from "@/lib/rules/dates";
import type { Surge } from "@/lib/rules/labour/session";

export function StillInSurge({ surge }: { surge: Surge }): ReactElement {
  const { timing } = useStore();
  const { end } = useSurgeControl();
  const began = timeText(surge.startAt, useUses24Hours());
  return (
    <Sheet
      arrival="spoken"
      title="Still in this surge?"
      subtitle={`It has been running since ${began}.`}
    >
      <Button look="tinted" label="I forgot to stop it" onPress={() => end({ forgotten: true })} />
      <ButtonRow>
        <Button inRow look="tinted" label="Yes" onPress={() => timing.confirmSurge(surge)} />
        <Button inRow look="tinted" label="No" onPress={() => end({ forgotten: false })} />
      </ButtonRow>
    </Sheet>
  );
}
