import { Button } from "@/components/Button";
import { Message } from "@/components/Message";
import { Sheet } from "@/components/Sheet";
import { CORNER, FONT, SPACE } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";
import { fromCalendarDay, toCalendarDay } from "@/lib/rules/pregnancy";
import type { DatePickerProps } from "@/lib/state/services";
import { type CSSProperties, type ReactElement, useState } from "react";

export function BrowserDatePicker({ title, initial, onPick }: DatePickerProps): ReactElement {
  const palette = usePalette();
  const [day, setDay] = useState(toCalendarDay(initial));
  const style: CSSProperties = {
    padding: SPACE.lg,
    border: `1px solid ${palette.hairline}`,
    borderRadius: CORNER.field,
    background: palette.card,
    color: palette.main,
    colorScheme: palette.isNight ? "dark" : "light",
    font: `20px ${FONT.display}`,
  };
  return (
    <Sheet title={title}>
      <input
        type="date"
        aria-label={title}
        max="9999-12-31"
        value={day}
        onChange={({ target }) => setDay(target.value)}
        style={style}
      />
      <Message
        colour="error"
        text={day ? undefined : "The date needs a day, a month and a year."}
      />
      <Button label="Save" onPress={() => day && onPick(fromCalendarDay(day))} />
    </Sheet>
  );
}
