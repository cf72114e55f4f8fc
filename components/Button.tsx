import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { CORNER, SIZE, SPACE } from "@/constants/theme";
import { themedStyles, usePalette } from "@/lib/hooks/useTheme";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props = {
  label: string;
  onPress(): void;
  look?: "filled" | "tinted" | "plain";
  icon?: IconName;
  busy?: boolean;
  locked?: boolean;
  /** Shares the width of a `ButtonRow`. */
  inRow?: boolean;
  testID?: string;
};

export function Button({
  label,
  look = "filled",
  icon,
  busy,
  inRow,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const colour = look === "filled" ? "onButton" : "terracotta";
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={busy}
      style={[styles.pill, styles[look], inRow && styles.inRow]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[colour]} />}
      {icon && <Icon name={icon} size={18} colour={colour} />}
      <Text variant="label" colour={colour} centred style={styles.label}>
        {label}
      </Text>
      {rest.locked && <Icon name="lock-closed" size={14} colour={colour} />}
    </Tappable>
  );
}

/** Side by side where they fit, and one above the other where they do not. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.pill,
  },
  filled: { minHeight: SIZE.button, backgroundColor: palette.button },
  tinted: { minHeight: SIZE.button, backgroundColor: palette.terracottaTint },
  plain: {},
  inRow: { flexGrow: 1, minWidth: "42%", maxWidth: "100%", paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md },
}));
