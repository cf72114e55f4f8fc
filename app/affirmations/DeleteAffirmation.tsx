import type { ReactElement } from "react";

import { Confirmation } from "@/components/Confirmation";
import { useStore } from "@/lib/hooks/useStore";
import { deleteOwn } from "@/lib/rules/affirmations";

type Props = { affirmationId: string; onDeleted?(): void };

export function DeleteAffirmation({ affirmationId, onDeleted }: Props): ReactElement {
  const { affirmations$ } = useStore();
  const remove = (): void => {
    affirmations$.set(deleteOwn(affirmations$.get(), affirmationId));
    onDeleted?.();
  };
  return (
    <Confirmation
      title="Delete this affirmation?"
      message="These words will be gone for good."
      confirm="Delete"
      onConfirm={remove}
    />
  );
}
