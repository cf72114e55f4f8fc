// Registers its cleanup hooks, which a lazy import inside a test could not do.
import "@testing-library/react-native";
import { NativeModules } from "react-native";

import { resetDevice } from "./device";

jest.mock("@react-native-async-storage/async-storage", () => ({
  getAllKeys: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));
jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-font", () => ({ loadAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "AFTER_FIRST_UNLOCK",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-splash-screen", () => ({ hideAsync: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// On Android, datetimepicker requires these native modules when it is imported.
Object.assign(NativeModules, {
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 5, 10, 0, 0) });
  jest.clearAllMocks();
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(console, "warn").mockImplementation();
  resetDevice();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
