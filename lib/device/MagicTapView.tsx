import type { ReactElement } from "react";
import { NativeComponentRegistry, Platform, View, type ViewProps } from "react-native";

type Props = Pick<ViewProps, "children" | "style"> & { onMagicTap(): void };

type NativeProps = ViewProps & { onAccessibilityMagicTap: boolean };

// React Native 0.86 emits `onMagicTap` only if the native prop `onAccessibilityMagicTap` is set,
// and View's config omits that prop. This registers the same native view with the prop declared.
const IosMagicTapView =
  Platform.OS === "ios"
    ? NativeComponentRegistry.get<NativeProps>("MagicTapView", () => ({
        uiViewClassName: "RCTView",
        validAttributes: { onAccessibilityMagicTap: true },
      }))
    : undefined;

/** Calls `onMagicTap` on VoiceOver's two-finger double tap while focus is inside `children`. */
export function MagicTapView({ onMagicTap, ...viewProps }: Props): ReactElement {
  if (!IosMagicTapView) return <View {...viewProps} />;
  return (
    <IosMagicTapView
      collapsable={false}
      onAccessibilityMagicTap
      onMagicTap={onMagicTap}
      {...viewProps}
    />
  );
}
