import { createContext, use, useSyncExternalStore } from "react";

import type { Prefs } from "@/lib/state/storage/format";
import type { Store } from "@/lib/state/store";
import type { Value } from "@/lib/state/value";

export const StoreContext = createContext<Store | undefined>(undefined);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error("useStore needs Root above it.");
  return store;
}

/** Draws again only when the selected part changes. `select` must not build a new object. */
export function usePart<Data, Part>(value$: Value<Data>, select: (data: Data) => Part): Part {
  return useSyncExternalStore(value$.onChange, () => select(value$.get()));
}

export function useValue<Data>(value$: Value<Data>): Data {
  return useSyncExternalStore(value$.onChange, value$.get);
}

export function usePref<Name extends keyof Prefs>(name: Name): Prefs[Name] {
  return usePart(useStore().prefs$, (prefs) => prefs[name]);
}

export function useUses24Hours(): boolean {
  return useValue(useStore().uses24Hours$);
}
