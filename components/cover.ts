import { useIsFocused } from "@react-navigation/native";
import { createContext, type RefObject, use, useEffect, useRef } from "react";
import { BackHandler, Platform, type View } from "react-native";

import { moveFocus } from "@/lib/device/screenReader";

/** What a screen tells a cover: a sheet, question or overlay that lies over its content. */
type Cover = {
  dismiss(): void;
  /** The height at the foot of the screen that the cover leaves clear. */
  clearance: number;
};

type ViewRef = RefObject<View | null>;

export const CoverContext = createContext<Cover | undefined>(undefined);

export const OpenerContext = createContext<((control: ViewRef) => void) | undefined>(undefined);

export function useCover(): Cover {
  const cover = use(CoverContext);
  if (!cover) throw new Error("A sheet or question must be the cover of a Screen.");
  return cover;
}

/** Gives a ref for the view that takes focus as a cover opens. */
export function useOpeningFocus(wanted = true): ViewRef {
  const view = useRef<View>(null);
  useEffect(() => {
    if (wanted) moveFocus(view.current);
  }, [wanted]);
  return view;
}

/** Returns focus to the control that she last pressed beneath a cover, once the cover has gone. */
export function useFocusReturn(covered: boolean): (control: ViewRef) => void {
  const opener = useRef<ViewRef>(undefined);
  useEffect(() => {
    if (!covered) moveFocus(opener.current?.current);
  }, [covered]);
  return (control) => {
    opener.current = control;
  };
}

export function useAndroidBack(onBack: (() => void) | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!onBack || !focused || Platform.OS !== "android") return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, focused]);
}
