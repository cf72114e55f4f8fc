import { Linking } from "react-native";

/** Resolves to false on a device that cannot make calls. */
export function dial(number: string): Promise<boolean> {
  return Linking.openURL(`tel:${number}`).then(
    () => true,
    () => false,
  );
}
