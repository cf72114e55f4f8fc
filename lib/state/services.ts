import type { ComponentType } from "react";

import type { Clock } from "@/lib/device/clock";
import type { SecureStorage } from "@/lib/device/secureStorage";
import type { ShareText } from "@/lib/device/share";
import type { Billing } from "@/lib/rules/billing";

export type DatePickerProps = {
  title: string;
  initial: Date;
  onPick(date: Date): void;
  onCancel(): void;
};

/** What an entry hands to the app. */
export type Services = {
  /** Without it, the store counts as unreachable. */
  billing?: Billing;
  clock: Clock;
  secureStorage: SecureStorage;
  share: ShareText;
  /** Mounted over a screen for as long as she is choosing. */
  DatePicker: ComponentType<DatePickerProps>;
};
