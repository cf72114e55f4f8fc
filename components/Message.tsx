import { type ReactElement, useEffect } from "react";

import type { TextColour } from "@/constants/theme";
import { announce } from "@/lib/device/screenReader";

import { Text } from "./Text";

type Props = { text: string | undefined; colour: TextColour; centred?: boolean };

/** The answer to something that she did, shown and also spoken by a screen reader. */
export function Message({ text, ...look }: Props): ReactElement | null {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
  if (!text) return null;
  return (
    <Text role="alert" variant="small" {...look}>
      {text}
    </Text>
  );
}
