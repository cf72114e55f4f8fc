import { Image, type ImageStyle } from "expo-image";
import type { ReactElement } from "react";
import type { StyleProp } from "react-native";

import type { PictureSet } from "@/constants/pictures";
import { usePalette } from "@/lib/hooks/useTheme";

/** Every picture is decoration, so screen readers pass it by. */
export function Picture({
  of,
  style,
}: {
  of?: PictureSet;
  style: StyleProp<ImageStyle>;
}): ReactElement {
  const { isNight } = usePalette();
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={isNight ? of?.night : of?.day}
      contentFit="cover"
      style={style}
    />
  );
}

export function RoundPicture({ of, size }: { of?: PictureSet; size: number }): ReactElement {
  return <Picture of={of} style={{ width: size, height: size, borderRadius: size / 2 }} />;
}
