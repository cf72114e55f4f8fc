import { useFullAccess } from "@/lib/hooks/useAccess";
import { useStore } from "@/lib/hooks/useStore";
import { hasAccess } from "@/lib/rules/access";

import { type Destination, useRoutes } from "../navigation/routes";

type Locks = {
  locked: boolean;
  /** For a lock on the screen itself, which is simply open when she comes back. */
  showPaywall(): void;
  /** Goes there, by way of the Paywall if it is locked. */
  open(destination: Destination, item?: { free: boolean }): void;
};

export function useLocks(): Locks {
  const { clock, entitlement$ } = useStore();
  const routes = useRoutes();
  return {
    locked: !useFullAccess(),
    showPaywall: () => routes.navigate("Paywall", {}),
    open(destination, item) {
      if (item?.free || hasAccess(entitlement$.get(), clock.now())) routes.navigate(...destination);
      else routes.navigate("Paywall", { destination });
    },
  };
}
