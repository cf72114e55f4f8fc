import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { SPACE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";

import { Button, ButtonRow } from "./Button";
import { cardSurface } from "./Card";
import { useCover, useOpeningFocus } from "./cover";
import { IconDisc } from "./IconDisc";
import { Scrim } from "./Scrim";
import { Scroll } from "./Scroll";
import { Text } from "./Text";

type Props = {
  icon?: IconName;
  title: string;
  message: string;
  keep?: string;
  confirm: string;
  onConfirm(): void;
};

/** Asks before something that cannot be undone. Dismissing it keeps things as they are. */
export function Confirmation(props: Props): ReactElement {
  const { icon = "trash-outline", title, message, keep = "Cancel", confirm, onConfirm } = props;
  const styles = useStyles();
  const { dismiss, clearance } = useCover();
  const words = useOpeningFocus();
  return (
    <Scrim style={[styles.middle, { paddingBottom: clearance + SPACE.sm }]}>
      <View role="alertdialog" aria-label={title} style={styles.card}>
        <Scroll>
          <View ref={words} accessible tabIndex={-1} style={styles.words}>
            <IconDisc icon={icon} accent="terracotta" size={56} />
            <Text role="heading" variant="heading" centred>
              {title}
            </Text>
            <Text colour="soft" centred>
              {message}
            </Text>
          </View>
          <ButtonRow>
            <Button inRow look="tinted" label={keep} onPress={dismiss} />
            <Button inRow label={confirm} testID="confirm" onPress={onConfirm} />
          </ButtonRow>
        </Scroll>
      </View>
    </Scrim>
  );
}

const useStyles = themedStyles((palette) => ({
  middle: { justifyContent: "center", paddingHorizontal: SPACE.gutter },
  card: { ...cardSurface(palette), flexShrink: 1, overflow: "hidden", paddingBottom: SPACE.xs },
  words: {
    alignItems: "center",
    gap: SPACE.sm,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
