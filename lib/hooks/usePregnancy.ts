import { getLatestBirthTime } from "@/lib/rules/labour/history";
import { type Pregnancy, pregnancyAt } from "@/lib/rules/pregnancy";

import { useToday } from "./useClock";
import { usePart, usePref, useStore } from "./useStore";

export function usePregnancy(): Pregnancy | undefined {
  const lastBirthAt = usePart(useStore().sessions$, getLatestBirthTime);
  return pregnancyAt(useToday(), usePref("dueDate"), lastBirthAt);
}
