import type { ReactElement } from "react";

import { useCover } from "@/components/cover";
import { useToday } from "@/lib/hooks/useClock";
import { usePref, useStore } from "@/lib/hooks/useStore";
import { dateText } from "@/lib/rules/dates";
import { fromCalendarDay, toCalendarDay } from "@/lib/rules/pregnancy";

import { DetailRow } from "./DetailRow";

const LABEL = "Due date";

export function DueDateRow({ onPress }: { onPress(): void }): ReactElement {
  const dueDate = usePref("dueDate");
  const value = dueDate && dateText(fromCalendarDay(dueDate));
  return (
    <DetailRow
      pref="dueDate"
      icon="calendar-outline"
      accent="honey"
      label={LABEL}
      value={value}
      onPress={onPress}
    />
  );
}

export function DueDatePicker(): ReactElement {
  const { DatePicker, setPrefs } = useStore();
  const { dismiss } = useCover();
  const today = useToday();
  const dueDate = usePref("dueDate");
  const pick = (date: Date): void => {
    setPrefs({ dueDate: toCalendarDay(date) });
    dismiss();
  };
  return (
    <DatePicker
      title={LABEL}
      initial={dueDate ? fromCalendarDay(dueDate) : new Date(today)}
      onPick={pick}
      onCancel={dismiss}
    />
  );
}
