import { Children, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { Switch, View } from "react-native";

import type { Emblem } from "@/constants/icons";
import { SIZE, SPACE } from "@/constants/theme";
import { themedStyles, usePalette } from "@/lib/hooks/useTheme";

import { cardSurface } from "./Card";
import { Icon } from "./Icon";
import { IconDisc, LockBadge } from "./IconDisc";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** A rounded group of rows, with a hairline between each. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.map(children, (row) => row && <View style={styles.ruled}>{row}</View>)}
    </View>
  );
}

type RowProps = Emblem & { label: string; value?: string };

export function Row({
  label,
  value,
  children,
  ...emblem
}: RowProps & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconDisc {...emblem} size={36} shape="tile" />
      <View style={styles.words}>
        <Text>{label}</Text>
        {value && (
          <Text variant="small" colour="quiet" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

type LinkProps = RowProps &
  Pick<ComponentProps<typeof Tappable>, "locked" | "onPress"> & {
    /** Without its chevron, to leave room for a control beside it. */
    bare?: boolean;
  };

export function LinkRow({ locked, bare, onPress, ...row }: LinkProps): ReactElement {
  return (
    <Tappable
      label={row.value ? `${row.label}, ${row.value}` : row.label}
      locked={locked}
      onPress={onPress}
    >
      <Row {...row}>
        {locked ? <LockBadge /> : !bare && <Icon name="chevron-forward" size={18} colour="quiet" />}
      </Row>
    </Tappable>
  );
}

type SwitchProps = RowProps & { on: boolean; onChange(on: boolean): void };

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ on, onChange, ...row }: SwitchProps): ReactElement {
  const styles = useStyles();
  const { button, quiet, onButton } = usePalette();
  return (
    <Tappable role="switch" aria-checked={on} label={row.label} onPress={() => onChange(!on)}>
      <Row {...row}>
        <View aria-hidden inert style={styles.picture}>
          <Switch
            value={on}
            trackColor={{ true: button, false: quiet }}
            ios_backgroundColor={quiet}
            thumbColor={onButton}
            activeThumbColor={onButton}
          />
        </View>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { ...cardSurface(palette), paddingHorizontal: SPACE.lg },
  // The first row's hairline slips under the group's own.
  ruled: { marginTop: -1, borderTopWidth: 1, borderColor: palette.hairline },
  row: {
    minHeight: SIZE.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  value: { textAlign: "left" },
  picture: { pointerEvents: "none" },
}));
