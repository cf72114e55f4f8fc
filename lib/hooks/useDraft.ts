import { useState } from "react";

import { useStore } from "./useStore";

type Draft = { text: string; setText(text: string): void; markSaved(): void };

/** The text of a field. Until it is saved, it is there again whenever the field reopens. */
export function useDraft(field: string, saved = ""): Draft {
  const { drafts } = useStore();
  const [text, setText] = useState(() => drafts.get(field) ?? saved);
  return {
    text,
    setText(typed) {
      drafts.set(field, typed);
      setText(typed);
    },
    markSaved: () => void drafts.delete(field),
  };
}
