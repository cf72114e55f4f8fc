import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useSyncExternalStore } from "react";

import { isForeground, onForegroundChange } from "@/lib/device/foreground";

/** True for a subtree that an opaque view covers. */
export const OccludedContext = createContext(false);

/** Whether the component is visible. Visited tabs stay mounted, so mounting does not imply it. */
export function useInFront(): boolean {
  const isFocused = useIsFocused();
  const isOccluded = use(OccludedContext);
  return useSyncExternalStore(onForegroundChange, isForeground) && isFocused && !isOccluded;
}
