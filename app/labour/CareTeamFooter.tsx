import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { CARE_TEAM_FOOTER } from "@/lib/rules/labour/wording";

/** Fixed, so that larger text cannot move the surge button above it. */
export const FOOTER_HEIGHT = 36;

export function CareTeamFooter(): ReactElement {
  return (
    <View style={styles.footer}>
      <Text variant="caption" colour="quiet" centred maxFontSizeMultiplier={1.15}>
        {CARE_TEAM_FOOTER}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { height: FOOTER_HEIGHT, justifyContent: "center" },
});
