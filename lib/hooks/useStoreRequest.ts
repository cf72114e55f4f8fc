import { useState } from "react";

import { dateText } from "@/lib/rules/dates";
import type { StoreOutcome } from "@/lib/state/purchases";

import { useStore } from "./useStore";

type Request = "purchase" | "restore";

type StoreRequest = { busy?: Request; message?: string; send(request: Request): void };

export const WAITING_FOR_APPROVAL = "Waiting for approval";

function messageFor(outcome: StoreOutcome): string | undefined {
  switch (outcome.kind) {
    case "granted":
      return `Full access is yours until ${dateText(outcome.expiresAt)}.`;
    case "ended":
      return `Your purchase was found, but ended on ${dateText(outcome.expiresAt)}.`;
    case "nothingToRestore":
      return "Nothing to restore on this store account.";
    case "pending":
      return WAITING_FOR_APPROVAL;
    case "unreachable":
      return "Can't reach the store, try again";
    case "cancelled":
      return undefined;
  }
}

/** One request to the app store at a time, and what to tell her of its outcome. */
export function useStoreRequest(): StoreRequest {
  const { purchases } = useStore();
  const [state, setState] = useState<Omit<StoreRequest, "send">>({});
  return {
    ...state,
    send(request) {
      if (state.busy) return;
      setState({ busy: request });
      void purchases[request]().then((outcome) => setState({ message: messageFor(outcome) }));
    },
  };
}
