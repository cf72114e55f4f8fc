import type { ReactElement } from "react";

import { Confirmation } from "@/components/Confirmation";
import { useStore } from "@/lib/hooks/useStore";
import { useSessionActive } from "@/lib/hooks/useSurgeControl";

export function DeleteEverything(): ReactElement {
  const { deleteAll } = useStore();
  const message = [
    "Your details, settings, affirmations, favourites, practice and labour sessions will be gone for good.",
    useSessionActive() && "That includes the labour session that is active now.",
    "Any purchase stays.",
  ];
  return (
    <Confirmation
      title="Delete all your data?"
      message={message.filter(Boolean).join(" ")}
      confirm="Delete"
      onConfirm={deleteAll}
    />
  );
}
