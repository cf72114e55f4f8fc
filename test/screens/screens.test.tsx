import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { setItemAsync } from "expo-secure-store";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { NativeModules, Platform } from "react-native";

import {
  type AccessibleName,
  launchApp,
  launchTracker,
  recordSurge,
  relaunchApp,
  runAndSettle,
  runClock,
  seedEntitlement,
  seedPrefs,
  tap,
} from "./support/appDriver";
import { createBillingStub } from "../support/billingStub";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

/** The expected heading, and the controls that lead to it. */
type ScreenPath = [heading: AccessibleName, controlNames: AccessibleName[]];

function expectHeading(name: AccessibleName) {
  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
}

function resolveAfter<Result>(delayMs: number, result: Result) {
  return new Promise<Result>((resolve) => setTimeout(resolve, delayMs, result));
}

describe("splash", () => {
  test("the release entry holds it, then shows the first screen", async () => {
    jest.requireActual("@/index");
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);

    const [App] = jest.mocked(registerRootComponent).mock.calls[0]!;
    await renderAsync(<App />);
    await runAndSettle();
    expectHeading(/^Meet your birth/);
  });

  test.each([
    ["fonts load", () => jest.mocked(loadAsync).mockReturnValue(resolveAfter(2000, undefined))],
    [
      "stored state loads",
      () => jest.mocked(AsyncStorage.getAllKeys).mockReturnValue(resolveAfter(2000, [])),
    ],
  ])("is not hidden while %s", async (_resource, delayResource) => {
    delayResource();
    await launchApp();
    await runClock(1);
    expect(hideAsync).not.toHaveBeenCalled();

    await runClock(1);
    expect(hideAsync).toHaveBeenCalledTimes(1);
  });
});

describe("on first launch", () => {
  test.each<ScreenPath>([
    [/^A steady companion/, ["Continue"]],
    [/^Everything stays/, ["Continue", "Continue"]],
    ["A little about you", ["Continue", "Continue", "Continue"]],
    ["Breathe", ["Continue", "Continue", "Continue", "Continue"]],
    ["Labour", ["I’m in labour now"]],
  ])("%s renders", async (heading, controlNames) => {
    await launchApp();
    await tap(...controlNames);

    expectHeading(heading);
  });
});

describe("on the free tier", () => {
  test("a purchase opens the locked screen and stays readable on a locked phone", async () => {
    seedPrefs();
    await launchApp({ billing: createBillingStub() });
    await tap(/^4-7-8/, /^Purchase/);

    expectHeading(/^4-7-8/);
    expect(setItemAsync).toHaveBeenCalledWith("cradletide.entitlement", expect.any(String), {
      keychainAccessible: "AFTER_FIRST_UNLOCK",
    });
  });
});

describe("with full access", () => {
  beforeEach(async () => {
    seedPrefs();
    seedEntitlement();
    await launchApp();
  });

  test.each<ScreenPath>([
    ["Your practice", [/^Your practice/]],
    ["Well done", [/^Surge Breathing/, "Start", "End"]],
    ["Slow Kegels", ["Foundation", /^Slow Kegels/, "Start"]],
    ["The Elevator", ["Foundation", /^The Elevator/, "Start"]],
    [/^Why the breath/, ["Foundation", /^Why the breath/]],
    ["First name", ["Settings", /^First name/]],
    [/^Care team/, ["Settings", /^Care team/]],
    [/^Delete/, ["Settings", "Delete all my data"]],
    [/^About/, ["Settings", "About Cradletide"]],
  ])("%s renders", async (heading, controlNames) => {
    await tap(...controlNames);

    expectHeading(heading);
  });

  test("a new affirmation renders in the editor, the list and full-screen", async () => {
    await tap("Affirmations", "Mine");
    await runAndSettle(() => fireEvent.press(screen.getByTestId("add-affirmation")));
    await runAndSettle(() =>
      fireEvent.changeText(screen.getByLabelText("Affirmation"), "I am strong"),
    );
    await tap("Save", /^I am strong/);

    expect(screen.getByTestId("affirmation-text")).toHaveTextContent("I am strong");
  });
});

describe("during a labour session", () => {
  const endSession = ["Labour menu", "End Session", "Baby is here"];

  beforeEach(async () => {
    seedPrefs();
    seedEntitlement();
    await launchTracker();
    await recordSurge(6);
    await tap("Close");
    await runClock(1);
  });

  test.each<ScreenPath>([
    ["For the call", ["For the call"]],
    ["Adjust times", [/^Surge 1/, "Adjust times"]],
    ["Add Note", ["Labour menu", "Add Note"]],
    ["Add a missed surge", ["Labour menu", "Add a missed surge"]],
    [/time of birth/i, [...endSession, "Adjust time of birth"]],
    [/^Delete/, [...endSession, "Delete Session"]],
    [/5 March/, [...endSession, "Done", "Labour menu", "Past Sessions", /Baby is here/]],
  ])("%s renders", async (heading, controlNames) => {
    await tap(...controlNames);

    expectHeading(heading);
  });

  test("Keep this surge? renders after a short surge", async () => {
    await recordSurge(2);

    expectHeading("Keep this surge?");
  });

  test("Still in this surge? renders on relaunching after 5 minutes", async () => {
    await tap("Surge Starts");
    jest.setSystemTime(Date.now() + 301_000);
    await relaunchApp();

    expectHeading("Still in this surge?");
  });
});

describe("the due date picker", () => {
  // Just after local midnight, which is still 9 March in UTC.
  const timestamp = new Date(2027, 2, 10, 0, 15).getTime();

  beforeEach(async () => {
    seedPrefs();
    await launchApp();
    await tap("Settings");
  });

  function getDueDateRow() {
    return screen.getByRole("button", { name: /^Due date/ });
  }

  if (Platform.OS === "ios") {
    async function selectDate() {
      await tap(/^Due date/);
      const picker = screen.getByTestId("date-picker");
      await runAndSettle(() => fireEvent(picker, "change", { nativeEvent: { timestamp } }));
    }

    test("stores the selected date on Save", async () => {
      await selectDate();
      await tap("Save");

      expect(getDueDateRow()).toHaveAccessibleName(/10 March 2027/);
    });

    test("discards the selected date on Close", async () => {
      await selectDate();
      await tap("Close");

      expect(getDueDateRow()).not.toHaveAccessibleName(/March/);
    });
  } else {
    const openDialog: jest.Mock = NativeModules.RNCDatePicker.open;

    test("stores the date confirmed in the system dialog", async () => {
      openDialog.mockResolvedValue({ action: "dateSetAction", timestamp });
      await tap(/^Due date/);

      expect(openDialog).toHaveBeenCalledTimes(1);
      expect(getDueDateRow()).toHaveAccessibleName(/10 March 2027/);
    });

    test("returns to Settings unchanged when the dialog is dismissed", async () => {
      openDialog.mockResolvedValue({ action: "dismissedAction" });
      await tap(/^Due date/);

      expect(getDueDateRow()).not.toHaveAccessibleName(/March/);
    });
  }
});
