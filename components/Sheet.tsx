import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { CORNER, SPACE } from "@/constants/theme";
import { announce } from "@/lib/device/screenReader";
import { themedStyles } from "@/lib/hooks/useTheme";

import { BottomFade } from "./BottomFade";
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
  /** Rendered next to the close button. */
  headerAction?: ReactNode;
  /** Rendered below the scroll view, so it stays visible with the keyboard open. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet(props: Props): ReactElement {
  const { title, subtitle, arrival = "focused", headerAction, footer, children } = props;
  const styles = useStyles();
  const { dismiss, clearance } = useCover();
  const headingRef = useOpeningFocus(arrival === "focused");
  useEffect(() => {
    if (arrival === "spoken") announce(title);
  }, [arrival, title]);
  return (
    <Scrim style={styles.scrim}>
      <View role="dialog" aria-label={title} style={[styles.sheet, { paddingBottom: clearance }]}>
        <View style={styles.body}>
          <Scroll>
            <View style={styles.header}>
              <View ref={headingRef} accessible tabIndex={-1} style={styles.heading}>
                <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
                  {title}
                </Text>
                {subtitle && (
                  <Text variant="small" colour="soft">
                    {subtitle}
                  </Text>
                )}
              </View>
              {headerAction}
              <RoundButton label="Close" icon="close" onPress={dismiss} />
            </View>
            {children}
          </Scroll>
          <BottomFade height={SPACE.lg} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Scrim>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.ground,
    boxShadow: `0 0 0 1px ${palette.hairline}`,
  },
  body: { flexShrink: 1 },
  header: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm, paddingTop: SPACE.lg },
  heading: { flex: 1, alignSelf: "center", outlineStyle: "solid", outlineWidth: 0 },
  footer: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
}));
