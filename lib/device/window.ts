import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, type ColorSchemeName } from "react-native";

import { quietly } from "./quietly";

export function holdSplash(): void {
  void quietly(preventAutoHideAsync);
}

export function releaseSplash(): void {
  void quietly(hideAsync);
}

/** The window shows between screens and behind the keyboard, and is white unless painted. */
export function paintWindow(colour: string): void {
  void quietly(() => setBackgroundColorAsync(colour));
}

/** Has the phone's own sheets and dialogs follow her choice of day or night. */
export function setSystemScheme(scheme: ColorSchemeName): void {
  void quietly(() => Appearance.setColorScheme(scheme));
}
