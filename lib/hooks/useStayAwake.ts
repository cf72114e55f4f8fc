import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

import { quietly } from "@/lib/device/quietly";

import { useInFront } from "./useInFront";

/** Keeps the screen on while it is wanted and in front, and only then. */
export function useStayAwake(wanted: boolean): void {
  const tag = useId();
  const awake = useInFront() && wanted;
  useEffect(() => {
    if (!awake) return undefined;
    void quietly(() => activateKeepAwakeAsync(tag));
    return () => void quietly(() => deactivateKeepAwake(tag));
  }, [awake, tag]);
}
