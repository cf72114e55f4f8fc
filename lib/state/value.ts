import { observable, opaqueObject } from "@legendapp/state";

/** A Legend observable that is read and replaced whole. */
export type Value<Data> = {
  get(): Data;
  set(data: Data): void;
  onChange(listener: (data: Data) => void): () => void;
};

export function createValue<Data>(initial: Data): Value<Data> {
  // The rules return new objects, so identity says what changed. Left to look inside, Legend
  // would walk every surge of the log on every tap.
  const box$ = observable<{ data: unknown }>(opaqueObject({ data: initial }));
  const get = (): Data => box$.peek().data as Data;
  return {
    get,
    set(data) {
      if (data !== get()) box$.set(opaqueObject({ data }));
    },
    onChange: (listener) => box$.onChange(() => listener(get())),
  };
}
