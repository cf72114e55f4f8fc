import { Share } from "react-native";

/** Says nothing of the outcome, since Android reports success even when she cancels. */
export type ShareText = (text: string) => Promise<void>;

export const phoneShare: ShareText = async (message) => {
  await Share.share({ message });
};
