import { AppState } from "react-native";

/** False in the background, on a locked screen and, on iOS, under an incoming call. */
export function isForeground(): boolean {
  return AppState.currentState !== "background" && AppState.currentState !== "inactive";
}

export function onForegroundChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
