import { PhoneDatePicker } from "@/components/PhoneDatePicker";
import { phoneClock } from "@/lib/device/clock";
import { phoneSecureStorage } from "@/lib/device/secureStorage";
import { phoneShare } from "@/lib/device/share";
import type { Services } from "@/lib/state/services";

export const PHONE_SERVICES: Services = {
  clock: phoneClock,
  secureStorage: phoneSecureStorage,
  share: phoneShare,
  DatePicker: PhoneDatePicker,
};
