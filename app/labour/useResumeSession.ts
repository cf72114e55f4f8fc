import { useStore } from "@/lib/hooks/useStore";

import { useOpenLabourTab } from "../navigation/routes";

export function useResumeSession(): () => void {
  const { timing } = useStore();
  const openLabourTab = useOpenLabourTab();
  return () => {
    timing.carryOn();
    openLabourTab();
  };
}
