import { useStore } from "@/lib/hooks/useStore";
import { hasAccess } from "@/lib/rules/access";
import { getLatestBirthTime } from "@/lib/rules/labour/history";
import type { LabourSession } from "@/lib/rules/labour/session";
import { summaryText } from "@/lib/rules/labour/summary";
import { pregnancyAt } from "@/lib/rules/pregnancy";

export function useShareSummary(): (session: LabourSession) => void {
  const { clock, entitlement$, prefs$, sessions$, share } = useStore();
  return (session) => {
    const now = clock.now();
    share(
      summaryText(session, {
        wall: { now, uses24Hours: clock.uses24Hours() },
        fullAccess: hasAccess(entitlement$.get(), now),
        pregnancy: pregnancyAt(now, prefs$.get().dueDate, getLatestBirthTime(sessions$.get())),
      }),
    );
  };
}
