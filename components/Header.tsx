import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SIZE, SPACE } from "@/constants/theme";

import { RoundButton } from "./RoundButton";
import { Text } from "./Text";

export function HeaderRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

type Props = { title?: string; exit?: "Back" | "Close"; action?: ReactNode };

/** The top of an inner screen: a way out, a centred title, and at most one action. */
export function Header({ title, exit = "Back", action }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderRow>
      <RoundButton
        label={exit}
        icon={exit === "Back" ? "chevron-back" : "close"}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title && (
          <Text role="heading" variant="heading" centred maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </HeaderRow>
  );
}

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="heading" style={styles.section}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  title: { flex: 1 },
  action: { minWidth: SIZE.target },
  section: { paddingTop: SPACE.sm },
});
