import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import { isForeground, onForegroundChange } from "@/lib/device/foreground";

/** Whether she can see this screen. Visited tabs stay mounted, so being mounted does not say. */
export function useInFront(): boolean {
  const focused = useIsFocused();
  return useSyncExternalStore(onForegroundChange, isForeground) && focused;
}
