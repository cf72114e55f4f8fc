import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useRoutes } from "../navigation/routes";

/** Stops her leaving with unsaved text, and gives the way back to Mine that is never stopped. */
export function useLeaveGuard(unsaved: boolean, onStopped: () => void): () => void {
  const routes = useRoutes();
  const [leaving, setLeaving] = useState(false);
  usePreventRemove(unsaved && !leaving, onStopped);
  // In an effect, so that the guard is down before the screen goes.
  useEffect(() => {
    if (leaving) routes.popToTop();
  }, [leaving, routes]);
  return () => setLeaving(true);
}
