import type Ionicons from "@expo/vector-icons/Ionicons";

import type { Accent } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export type Emblem = { icon: IconName; accent: Accent };
