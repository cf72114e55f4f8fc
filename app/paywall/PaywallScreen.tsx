import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Header } from "@/components/Header";
import { IconDisc } from "@/components/IconDisc";
import { Notice } from "@/components/Notice";
import { Picture } from "@/components/Picture";
import { Screen } from "@/components/Screen";
import { Footer, Scroll } from "@/components/Scroll";
import { Text } from "@/components/Text";
import { PICTURES } from "@/constants/pictures";
import { CORNER, SPACE } from "@/constants/theme";
import { useAwaitingApproval, useFullAccess } from "@/lib/hooks/useAccess";
import { useStore } from "@/lib/hooks/useStore";
import { useStoreRequest, WAITING_FOR_APPROVAL } from "@/lib/hooks/useStoreRequest";
import { useShortScreen } from "@/lib/hooks/useTheme";
import { TERM_MONTHS } from "@/lib/rules/access";

import type { RouteProps } from "../navigation/routes";

const UNLOCKED = [
  "Every breathing and pelvic floor exercise",
  "The complete affirmation library",
  "Affirmations in your own words",
  "The full labour tracker",
  "Every article",
];

export function PaywallScreen({ navigation, route }: RouteProps<"Paywall">): ReactElement {
  const { destination } = route.params;
  const { purchases } = useStore();
  const { busy, message, send } = useStoreRequest();
  const [price, setPrice] = useState<string>();
  const shortScreen = useShortScreen();
  const waiting = useAwaitingApproval() && !busy ? WAITING_FOR_APPROVAL : undefined;
  const fullAccess = useFullAccess();
  const unlocked = useIsFocused() && fullAccess;
  const notice = message ?? waiting;

  useEffect(() => {
    void purchases.consultStore().then(setPrice);
  }, [purchases]);

  // Follows access and not the button, because an approval or a slow store can grant it later.
  useEffect(() => {
    if (!unlocked) return;
    if (destination) navigation.replace(...destination);
    else navigation.goBack();
  }, [unlocked, destination, navigation]);

  return (
    <Screen>
      <Header title="Full access" exit="Close" />
      <Scroll focusable>
        {!shortScreen && <Picture of={PICTURES.fullAccess} style={styles.picture} />}
        <View style={styles.offer}>
          <Text role="heading" aria-level={2} variant={shortScreen ? "heading" : "title"}>
            {`Everything, for ${TERM_MONTHS} months`}
          </Text>
          <Text colour="soft">One payment. It does not renew.</Text>
        </View>
        {UNLOCKED.map((benefit) => (
          <View key={benefit} style={styles.ticked}>
            <IconDisc icon="checkmark" accent="sage" size={shortScreen ? 26 : 32} />
            <Text style={styles.words}>{benefit}</Text>
          </View>
        ))}
        <Text variant="small" colour="soft">
          Timing your surges is always free.
        </Text>
      </Scroll>
      <Footer>
        {notice && (
          <View style={styles.notice}>
            <Notice text={notice} />
          </View>
        )}
        <Button
          label={price ? `Purchase · ${price}` : "Purchase"}
          busy={busy === "purchase"}
          onPress={() => send("purchase")}
        />
        <Button
          look="plain"
          label="Restore"
          busy={busy === "restore"}
          onPress={() => send("restore")}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 120, maxHeight: 200, borderRadius: CORNER.card },
  offer: { gap: SPACE.xs, paddingTop: SPACE.xs },
  ticked: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
  notice: { paddingBottom: SPACE.sm },
});
