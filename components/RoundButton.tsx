import type { ComponentProps, ReactElement } from "react";

import type { IconName } from "@/constants/icons";
import { CORNER, type TextColour } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

type Props = Omit<ComponentProps<typeof Tappable>, "children" | "style"> & {
  icon: IconName;
  colour?: TextColour;
  /** Without its disc, for use on a card. */
  bare?: boolean;
};

export function RoundButton({ icon, colour, bare, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable style={[styles.centre, !bare && styles.disc, rest.disabled && styles.off]} {...rest}>
      <Icon name={icon} colour={colour} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  centre: { alignItems: "center", justifyContent: "center", borderRadius: CORNER.pill },
  disc: { borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  off: { opacity: 0.4 },
}));
