import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { SIZE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";

import type { TabRoutes } from "./routes";

const TABS = [
  { name: "Breathe", icon: "leaf" },
  { name: "Affirmations", icon: "heart" },
  { name: "Foundation", icon: "flower" },
  { name: "Labour", icon: "stopwatch" },
] as const;

export function useTabBarHeight(): number {
  return SIZE.tabBar + useSafeAreaInsets().bottom;
}

export function TabBar(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const current = useRoute().name;
  return (
    <View role="tablist" style={[styles.bar, { height: useTabBarHeight() }]}>
      {TABS.map(({ name, icon }) => {
        const colour = name === current ? "terracotta" : "quiet";
        return (
          <Tappable
            key={name}
            role="tab"
            label={name}
            aria-selected={name === current}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={name === current ? icon : `${icon}-outline`} size={24} colour={colour} />
            <Text variant="tab" colour={colour} maxFontSizeMultiplier={1.25}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: "21%",
    height: SIZE.tabBar - 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
}));
