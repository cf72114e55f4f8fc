import type { ReactElement } from "react";

import { usePart, useStore } from "@/lib/hooks/useStore";
import { currentSession } from "@/lib/rules/labour/history";
import { isActive } from "@/lib/rules/labour/session";

import { ClosingCard } from "./ClosingCard";
import { NoSession } from "./NoSession";
import { Tracker } from "./tracker/Tracker";

export function LabourScreen(): ReactElement {
  const session = usePart(useStore().sessions$, currentSession);
  if (!session) return <NoSession />;
  return isActive(session) ? <Tracker session={session} /> : <ClosingCard session={session} />;
}
