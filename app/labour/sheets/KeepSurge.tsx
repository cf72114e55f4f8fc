import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/components/Button";
import { useCover } from "@/components/cover";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useStore } from "@/lib/hooks/useStore";
import { lengthText } from "@/lib/rules/durations";
import type { SurgeRow } from "@/lib/rules/labour/figures";

import type { ShowSheet } from "./sheet";

export function KeepSurge({ row, show }: { row: SurgeRow; show: ShowSheet }): ReactElement {
  const { editing } = useStore();
  const { dismiss } = useCover();
  const discard = (): void => {
    dismiss();
    editing.deleteSurge(row.surge);
  };
  return (
    <Sheet
      arrival="spoken"
      title="Keep this surge?"
      subtitle={`It lasted only ${lengthText(row.durationSec)}.`}
    >
      <ButtonRow>
        <Button inRow look="tinted" label="Discard" onPress={discard} />
        <Button
          inRow
          look="tinted"
          label="Keep"
          onPress={() => show({ kind: "surge", surgeId: row.surge.id })}
        />
      </ButtonRow>
      <Text variant="small" colour="quiet" centred>
        If you leave this, it stays in your list.
      </Text>
    </Sheet>
  );
}
