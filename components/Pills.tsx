import type { ComponentProps, ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { CORNER, SPACE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";

import { Tappable } from "./Tappable";
import { Text } from "./Text";

type PillProps = Pick<ComponentProps<typeof Tappable>, "label" | "onPress" | "style"> & {
  role?: "button" | "tab" | "radio";
  /** What it shows, where that is shorter than its name. */
  text?: string;
  chosen?: boolean;
};

export function Pill({ role = "button", text, chosen, style, ...rest }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-selected={role === "tab" ? chosen : undefined}
      aria-checked={role === "radio" ? chosen : undefined}
      style={[styles.pill, chosen && styles.chosen, style]}
      {...rest}
    >
      <Text variant="smallLabel" colour={chosen ? "onButton" : "main"} centred>
        {text ?? rest.label}
      </Text>
    </Tappable>
  );
}

/** Pills fill each line, and wrap onto the next when they must. */
export function Pills({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().group, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  pill: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.button, backgroundColor: palette.button },
}));
