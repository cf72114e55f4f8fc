import { SURGE_BREATHING } from "@/constants/content/patterns";
import { useCues, useGuide } from "@/lib/hooks/useGuide";

/** Apart from the overlay, so that she is still guided while a partner lowers it for the menu. */
export function SurgeCues({ startAt }: { startAt: number }): null {
  useCues(useGuide(SURGE_BREATHING.phases, { zeroAt: startAt }));
  return null;
}
