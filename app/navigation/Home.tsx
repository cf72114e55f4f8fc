import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";

import { useStore } from "@/lib/hooks/useStore";
import { currentSession } from "@/lib/rules/labour/history";

import type { TabRoutes } from "./routes";
import { AffirmationsScreen } from "../affirmations/AffirmationsScreen";
import { BreatheScreen } from "../breathe/BreatheScreen";
import { FoundationScreen } from "../foundation/FoundationScreen";
import { LabourScreen } from "../labour/LabourScreen";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function Home(): ReactElement {
  const { sessions$ } = useStore();
  const [inLabour] = useState(() => currentSession(sessions$.get()) !== undefined);
  return (
    // Each tab draws the bar itself, so that an overlay can cover it without moving anything.
    <Tabs.Navigator
      initialRouteName={inLabour ? "Labour" : "Breathe"}
      backBehavior="none"
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Breathe" component={BreatheScreen} />
      <Tabs.Screen name="Affirmations" component={AffirmationsScreen} />
      <Tabs.Screen name="Foundation" component={FoundationScreen} />
      <Tabs.Screen name="Labour" component={LabourScreen} />
    </Tabs.Navigator>
  );
}
