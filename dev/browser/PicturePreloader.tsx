import { ARTICLE_PICTURES, PICTURES } from "@/constants/pictures";
import { usePalette } from "@/lib/hooks/useTheme";
import { Asset } from "expo-asset";
import { useEffect, useRef } from "react";

/** Holds every picture in the browser's memory cache, so they display offline as on a phone. */
export function PicturePreloader(): null {
  const theme = usePalette().isNight ? "night" : "day";
  const images = useRef<HTMLImageElement[]>([]);
  useEffect(() => {
    const pictures = [...Object.values(PICTURES), ...Object.values(ARTICLE_PICTURES)];
    images.current = pictures.map((picture) => {
      const image = new Image();
      image.src = Asset.fromModule(picture[theme]).uri;
      return image;
    });
  }, [theme]);
  return null;
}
