import type { ReactElement } from "react";

import { RoundButton } from "@/components/RoundButton";
import { usePart, useStore } from "@/lib/hooks/useStore";
import { toggleFavourite } from "@/lib/rules/affirmations";

type ToggleProps = { label: string; on: boolean; bare?: boolean; onPress(): void };

export function HeartToggle({ on, ...button }: ToggleProps): ReactElement {
  return (
    <RoundButton
      role="switch"
      aria-checked={on}
      icon={on ? "heart" : "heart-outline"}
      colour={on ? "terracotta" : "quiet"}
      {...button}
    />
  );
}

export function Heart({
  affirmationId,
  bare,
}: {
  affirmationId: string;
  bare?: boolean;
}): ReactElement {
  const { affirmations$ } = useStore();
  const on = usePart(affirmations$, ({ favouriteIds }) => favouriteIds.includes(affirmationId));
  const toggle = (): void => affirmations$.set(toggleFavourite(affirmations$.get(), affirmationId));
  return <HeartToggle label="Favourite" on={on} bare={bare} onPress={toggle} />;
}
