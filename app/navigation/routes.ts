import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabRoutes = {
  Breathe: undefined;
  Affirmations: undefined;
  Foundation: undefined;
  Labour: undefined;
};

type LockableRoutes = {
  BreathingSession: { patternId: string };
  PelvicSession: { exerciseId: string };
  Article: { articleId: string };
  AffirmationEditor: { affirmationId?: string };
  PastSession: { sessionId: string };
};

/** A screen that may be behind a lock, with its parameters. */
export type Destination = {
  [Name in keyof LockableRoutes]: [Name, LockableRoutes[Name]];
}[keyof LockableRoutes];

export type Routes = LockableRoutes & {
  Onboarding: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  PracticeHistory: undefined;
  Affirmation: { affirmationId: string; amongIds: string[] };
  PastSessions: undefined;
  Settings: undefined;
  About: undefined;
  Paywall: { destination?: Destination };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useRoutes(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}

/** Returns a function that pops every stacked screen and selects the Labour tab. */
export function useOpenLabourTab(): () => void {
  const routes = useRoutes();
  return () => routes.navigate("Home", { screen: "Labour" }, { pop: true });
}
