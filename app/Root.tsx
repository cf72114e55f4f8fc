import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { loadFonts } from "@/lib/device/fonts";
import { isForeground, onForegroundChange } from "@/lib/device/foreground";
import { quietly } from "@/lib/device/quietly";
import { releaseSplash } from "@/lib/device/window";
import { StoreContext } from "@/lib/hooks/useStore";
import type { Services } from "@/lib/state/services";
import { openStore, type Store } from "@/lib/state/store";

import { Navigation } from "./navigation/Navigation";
import { RecoveryBoundary } from "./recovery/RecoveryBoundary";
import { Themed } from "./Themed";

type Props = Services & {
  /** For a service that draws something of its own, in the app's colours. */
  children?: ReactNode;
};

/** Builds the one store from the services, and keeps the splash up until it and the fonts are in. */
export function Root({ children, ...services }: Props): ReactElement {
  const [store, setStore] = useState<Store>();

  const open = useEffectEvent(() => Promise.all([openStore(services), quietly(loadFonts)]));
  useEffect(() => {
    void open().then(([opened]) => setStore(opened));
  }, []);

  useEffect(() => {
    if (!store) return undefined;
    releaseSplash();
    store.wake();
    return onForegroundChange(() => isForeground() && store.wake());
  }, [store]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {store && (
        <StoreContext value={store}>
          <Themed>
            <RecoveryBoundary>
              <Navigation />
            </RecoveryBoundary>
            {children}
          </Themed>
        </StoreContext>
      )}
    </SafeAreaProvider>
  );
}
