import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Emblem } from "@/constants/icons";
import { CORNER } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";

import { Icon } from "./Icon";

type Props = Emblem & { size?: number; shape?: "pill" | "tile" };

export function IconDisc({ icon, accent, size = 48, shape = "pill" }: Props): ReactElement {
  const backgroundColor = usePalette()[`${accent}Tint`];
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor, width: size, height: size, borderRadius: CORNER[shape] },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} colour={accent} />
    </View>
  );
}

/** Decorative: the control that carries it says "locked" in its name. */
export function LockBadge(): ReactElement {
  return <IconDisc icon="lock-closed" accent="honey" size={28} />;
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
});
