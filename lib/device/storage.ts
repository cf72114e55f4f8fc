import AsyncStorage from "@react-native-async-storage/async-storage";

/** Single-key calls only: one bad key fails a whole `multiGet`, and `multiSet` is not atomic. */
export type Storage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export const phoneStorage: Storage = AsyncStorage;
