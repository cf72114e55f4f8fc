import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` in a low-priority render, so the tap that caused them is painted first. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
