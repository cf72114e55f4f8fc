import { useIsFocused, useRoute } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HeaderRow } from "@/components/Header";
import { RoundButton } from "@/components/RoundButton";
import { Screen, type ScreenProps } from "@/components/Screen";
import { Text } from "@/components/Text";

import { useRoutes } from "./routes";
import { TabBar } from "./TabBar";
import { SurgeBar } from "../labour/SurgeBar";
import { StorageNotices } from "../recovery/StorageNotices";

type Props = Omit<ScreenProps, "bleed" | "wash"> & { actions?: ReactNode };

/** The frame of all four tabs: title and gear above, and the surge bar and tab bar below. */
export function TabScreen({ actions, children, ...screen }: Props): ReactElement {
  const routes = useRoutes();
  const { name } = useRoute();
  const focused = useIsFocused();
  return (
    <View inert={!focused} style={styles.fill}>
      <Screen bleed="bottom" {...screen}>
        <HeaderRow>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.fill}>
            {name}
          </Text>
          {actions}
          <RoundButton
            label="Settings"
            icon="settings-outline"
            onPress={() => routes.navigate("Settings")}
          />
        </HeaderRow>
        {focused && <StorageNotices />}
        <View style={styles.fill}>{children}</View>
        {focused && !screen.dock && <SurgeBar />}
        <TabBar />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
