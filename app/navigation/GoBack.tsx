import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useRoutes } from "./routes";

/** Drawn in place of a screen whose subject has been deleted. */
export function GoBack(): null {
  const routes = useRoutes();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) routes.goBack();
  }, [focused, routes]);
  return null;
}
