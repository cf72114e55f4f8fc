import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { CORNER, SPACE } from "@/constants/theme";
import { announce } from "@/lib/device/screenReader";
import { themedStyles } from "@/lib/hooks/useTheme";

import { useCover, useOpeningFocus } from "./cover";
import { RoundButton } from "./RoundButton";
import { Scrim } from "./Scrim";
import { Scroll } from "./Scroll";
import { Text } from "./Text";

type Props = {
  title: string;
  subtitle?: string;
  /** A sheet that opens by itself leaves focus where she had it; its title may be spoken. */
  arrival?: "focused" | "spoken" | "silent";
  children: ReactNode;
};

export function Sheet({ title, subtitle, arrival = "focused", children }: Props): ReactElement {
  const styles = useStyles();
  const { dismiss, clearance } = useCover();
  const heading = useOpeningFocus(arrival === "focused");
  useEffect(() => {
    if (arrival === "spoken") announce(title);
  }, [arrival, title]);
  return (
    <Scrim style={styles.foot}>
      <View role="dialog" aria-label={title} style={[styles.sheet, { paddingBottom: clearance }]}>
        <Scroll>
          <View style={styles.top}>
            <View ref={heading} accessible tabIndex={-1} style={styles.heading}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle && (
                <Text variant="small" colour="soft">
                  {subtitle}
                </Text>
              )}
            </View>
            <RoundButton label="Close" icon="close" onPress={dismiss} />
          </View>
          {children}
        </Scroll>
      </View>
    </Scrim>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: { justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.ground,
    boxShadow: `0 0 0 1px ${palette.hairline}`,
  },
  top: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.md, paddingTop: SPACE.lg },
  heading: { flex: 1, alignSelf: "center", outlineStyle: "solid", outlineWidth: 0 },
}));
