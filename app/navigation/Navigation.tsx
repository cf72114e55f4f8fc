import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { usePart, usePref, useStore } from "@/lib/hooks/useStore";
import { usePalette } from "@/lib/hooks/useTheme";

import { Home } from "./Home";
import type { Routes } from "./routes";
import { AffirmationEditorScreen } from "../affirmations/AffirmationEditorScreen";
import { AffirmationScreen } from "../affirmations/AffirmationScreen";
import { BreathingSessionScreen } from "../breathe/BreathingSessionScreen";
import { PracticeHistoryScreen } from "../breathe/PracticeHistoryScreen";
import { ArticleScreen } from "../foundation/ArticleScreen";
import { PelvicSessionScreen } from "../foundation/PelvicSessionScreen";
import { PastSessionScreen } from "../labour/past/PastSessionScreen";
import { PastSessionsScreen } from "../labour/past/PastSessionsScreen";
import { AboveSurgeBar } from "../labour/SurgeBar";
import { OnboardingScreen } from "../onboarding/OnboardingScreen";
import { PaywallScreen } from "../paywall/PaywallScreen";
import { AboutScreen } from "../settings/AboutScreen";
import { SettingsScreen } from "../settings/SettingsScreen";

const Stack = createNativeStackNavigator<Routes>();

// On iOS 26 the full-screen back gesture would capture slider drags and end a practice by accident.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Any sign of earlier use counts, so that lost preferences never put onboarding in her way. */
function useFirstLaunch(): boolean {
  const { sessions$, unreadable$ } = useStore();
  const onboarded = usePref("onboarded");
  const hasSessions = usePart(sessions$, (sessions) => sessions.length > 0);
  const hasUnreadable = usePart(unreadable$, (names) => names.length > 0);
  return !onboarded && !hasSessions && !hasUnreadable;
}

export function Navigation(): ReactElement {
  const { isNight, ground } = usePalette();
  const firstLaunch = useFirstLaunch();
  const colors = { ...DefaultTheme.colors, background: ground, card: ground };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: isNight, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {firstLaunch ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Group screenLayout={({ children }) => <AboveSurgeBar>{children}</AboveSurgeBar>}>
              <Stack.Screen name="BreathingSession" component={BreathingSessionScreen} />
              <Stack.Screen name="PracticeHistory" component={PracticeHistoryScreen} />
              <Stack.Screen name="Affirmation" component={AffirmationScreen} />
              <Stack.Screen name="AffirmationEditor" component={AffirmationEditorScreen} />
              <Stack.Screen name="PelvicSession" component={PelvicSessionScreen} />
              <Stack.Screen name="Article" component={ArticleScreen} />
              <Stack.Screen name="PastSessions" component={PastSessionsScreen} />
              <Stack.Screen name="PastSession" component={PastSessionScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ animation: "slide_from_bottom" }}
              />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
