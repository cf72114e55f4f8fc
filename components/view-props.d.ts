import "react-native";

// Props for hardware keyboards and browsers, which React Native's TypeScript types leave out.
declare module "react-native" {
  interface ViewProps {
    inert?: boolean;
    onKeyDownCapture?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }

  interface ViewStyle {
    userSelect?: TextStyle["userSelect"];
  }

  interface SwitchProps {
    activeThumbColor?: string;
  }
}
