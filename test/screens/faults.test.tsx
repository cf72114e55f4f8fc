import { screen } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { loadAsync } from "expo-font";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Share } from "react-native";

import {
  launchApp,
  launchTracker,
  recordSurge,
  relaunchApp,
  runClock,
  seedPrefs,
  tap,
} from "./support/appDriver";
import { device } from "./support/device";

const NATIVE_ERROR = new Error("Injected native failure");

beforeEach(() => seedPrefs({ soundOn: true }));

// Jest fails a test on any unhandled rejection, so that needs no assertion.
describe("a failing native call", () => {
  const faults = {
    setAudioModeAsync: () => jest.mocked(setAudioModeAsync).mockRejectedValue(NATIVE_ERROR),
    createAudioPlayer: () =>
      jest.mocked(createAudioPlayer).mockImplementation(() => {
        throw NATIVE_ERROR;
      }),
    impactAsync: () => jest.mocked(impactAsync).mockRejectedValue(NATIVE_ERROR),
    activateKeepAwakeAsync: () =>
      jest.mocked(activateKeepAwakeAsync).mockRejectedValue(NATIVE_ERROR),
    deactivateKeepAwake: () => jest.mocked(deactivateKeepAwake).mockRejectedValue(NATIVE_ERROR),
    "Font.loadAsync": () => jest.mocked(loadAsync).mockRejectedValue(NATIVE_ERROR),
    "Share.share": () => jest.mocked(Share.share).mockRejectedValue(NATIVE_ERROR),
  };

  test.each(Object.entries(faults))(
    "to %s leaves the surge recorded",
    async (_name, injectFault) => {
      const failingCall = injectFault();
      await launchTracker();
      await recordSurge(6);
      await tap("Close", "Labour menu", "Share Summary");
      await relaunchApp();

      expect(failingCall).toHaveBeenCalled();
      expect(screen.getByTestId("surge-row")).toHaveAccessibleName(/ 6 seconds/);
    },
  );
});

describe("a screen that throws while rendering", () => {
  function ThrowingDatePicker(): never {
    throw new Error("Injected render failure");
  }

  beforeEach(async () => {
    await launchApp({ DatePicker: ThrowingDatePicker });
    await tap("Labour", "Start Labour Session", "Surge Starts", "Lower the breathing guide");
    await tap("Settings", /^Due date/);
    // React logs each error that a boundary catches.
    expect(console.error).toHaveBeenCalledTimes(1);
    jest.mocked(console.error).mockClear();
    await runClock(20);
  });

  test("leads back to the tracker with the surge still running", async () => {
    await tap("Back to the tracker");
    await runClock(5);
    await tap("Surge Ends");

    expect(screen.getByText("That one lasted 0:25")).toBeOnTheScreen();
  });

  test("leaves the surge button working on the recovery screen", async () => {
    await tap("Surge Ends", "Back to the tracker");

    expect(screen.getByTestId("surge-row")).toHaveAccessibleName(/ 20 seconds/);
  });
});

describe("failing writes", () => {
  beforeEach(async () => {
    device.isStorageFull = true;
    await launchTracker();
    await recordSurge(6);
    await tap("Close");
  });

  test("show a notice until a retry succeeds", async () => {
    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();

    device.isStorageFull = false;
    await runClock(5);
    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  });

  test("lose nothing once a retry succeeds", async () => {
    device.isStorageFull = false;
    await runClock(5);
    await relaunchApp();

    expect(screen.getByTestId("surge-row")).toHaveAccessibleName(/ 6 seconds/);
  });

  test("do not prevent Share Summary", async () => {
    await tap("Labour menu", "Share Summary");

    expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining("0:06") });
  });
});

describe("an unreadable record", () => {
  const notice = /couldn’t be opened/;

  beforeEach(async () => {
    device.storage.set("cradletide/session/corrupt/a", "{");
    device.storage.set("cradletide/session/corrupt/b", "{");
    await launchTracker();
  });

  test("is reported once", async () => {
    expect(screen.getByText(notice)).toBeOnTheScreen();

    await tap("OK");
    await relaunchApp();
    expect(screen.queryByText(notice)).toBeNull();
  });

  test("does not prevent timing", async () => {
    await recordSurge(6);

    expect(screen.getByText("That one lasted 0:06")).toBeOnTheScreen();
  });
});
