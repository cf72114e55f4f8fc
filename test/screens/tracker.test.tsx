import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Platform, Share, StyleSheet } from "react-native";

import {
  emitNativeEvent,
  getAnnouncements,
  launchTracker,
  recordSurge,
  relaunchApp,
  runAndSettle,
  runClock,
  seedEntitlement,
  seedPrefs,
  setAppState,
  tap,
} from "./support/appDriver";
import { VIEW_BOUNDS } from "./support/device";

type Element = typeof screen.root;

function getHostAncestors(element: Element): Element[] {
  const { parent } = element;
  if (!parent) return [];
  const ancestors = getHostAncestors(parent);
  return typeof parent.type === "string" ? [parent, ...ancestors] : ancestors;
}

function fireSliderEvent(eventName: string, nativeEvent: object) {
  return runAndSettle(() => fireEvent(screen.getByTestId("sensation"), eventName, { nativeEvent }));
}

beforeEach(async () => {
  seedPrefs();
  seedEntitlement();
  await launchTracker();
});

describe("timing", () => {
  test("a labour is timed, annotated, shared and ended across a relaunch", async () => {
    await tap("Surge Starts");
    await runClock(25);
    await relaunchApp();
    expect(screen.getByTestId("surge-affirmation")).toBeOnTheScreen();

    await runClock(15);
    await tap("Surge Ends");
    await fireSliderEvent("responderRelease", { pageX: VIEW_BOUNDS.x + VIEW_BOUNDS.width });
    await runAndSettle(() => fireEvent.changeText(screen.getByLabelText("Note"), "In the bath"));
    await tap("Close");
    expect(screen.getByTestId("surge-row")).toHaveAccessibleName(
      /40 seconds.*sensation 10.*In the bath/i,
    );

    await tap("Labour menu", "Share Summary");
    expect(Share.share).toHaveBeenCalledWith({
      message: expect.stringMatching(/0:40.*In the bath/s),
    });

    await tap("Labour menu", "End Session", "Baby is here", "Done", "Labour menu", "Past Sessions");
    expect(screen.getByRole("button", { name: /Baby is here/ })).toBeOnTheScreen();
  });

  test("a surge keeps running in the background", async () => {
    await tap("Surge Starts");
    await setAppState("background");
    await runClock(50);
    await setAppState("active");
    await tap("Surge Ends");

    expect(screen.getByText("That one lasted 0:50")).toBeOnTheScreen();
  });
});

describe("sensation slider", () => {
  test("follows a horizontal drag", async () => {
    await recordSurge(6);
    await fireSliderEvent("responderGrant", { pageX: 40 });
    await fireSliderEvent("responderMove", { pageX: 250 });

    expect(screen.getByTestId("sensation")).toHaveAccessibilityValue({ text: "7 of 10" });
  });

  test("stays unset while a vertical drag scrolls the sheet", async () => {
    await recordSurge(6);
    await fireSliderEvent("responderGrant", { pageX: 250, pageY: 500 });
    await fireSliderEvent("responderMove", { pageX: 253, pageY: 440 });

    expect(screen.getByTestId("sensation")).toHaveAccessibilityValue({ text: "Not set" });
  });

  test("responds to the screen reader's increment action", async () => {
    await recordSurge(6);
    await fireSliderEvent("accessibilityAction", { actionName: "increment" });
    await fireSliderEvent("accessibilityAction", { actionName: "increment" });

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "2 of 10" });
  });
});

describe("keyboard", () => {
  const eventPrefix = Platform.OS === "ios" ? "keyboardWill" : "keyboardDid";
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  const keyboardFrame = { screenX: 0, screenY: 508, width: 390, height: 336 };

  /** Sums the styles that separate the surge button from the bottom of the screen. */
  function getButtonOffset() {
    return getHostAncestors(screen.getByTestId("surge-start"))
      .map((ancestor) => StyleSheet.flatten(ancestor.props.style) ?? {})
      .reduce((total, { bottom = 0, paddingBottom = 0 }) => total + bottom + paddingBottom, 0);
  }

  test("the surge button moves above the keyboard and back", async () => {
    const layoutEvent = { nativeEvent: { layout: screenLayout }, persist: jest.fn() };
    await runAndSettle(() => fireEvent(screen.getByTestId("surge-start"), "layout", layoutEvent));
    await tap("Labour menu", "Add Note");
    const initialOffset = getButtonOffset();

    await emitNativeEvent(`${eventPrefix}Show`, { endCoordinates: keyboardFrame });
    expect(getButtonOffset()).toBeGreaterThanOrEqual(keyboardFrame.height);
    expect(getButtonOffset()).toBeLessThanOrEqual(keyboardFrame.height + 16);

    await emitNativeEvent(`${eventPrefix}Hide`);
    expect(getButtonOffset()).toBe(initialOffset);
  });
});

describe("screen reader", () => {
  test("the end of a surge is announced with its duration", async () => {
    await recordSurge(65);

    expect(getAnnouncements().at(-1)).toBe("Surge ended, lasted 1 minute 5 seconds");
  });

  test("focus returns to the opening control when a sheet closes", async () => {
    await tap("Labour menu", "Close");
    await runClock(1);

    const [view, event] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall ?? [];
    expect(event).toBe("focus");
    expect(view).toHaveProperty("props.testID", "labour-menu");
  });
});

if (Platform.OS === "ios") {
  test("VoiceOver is told each breathing phase, not each second", async () => {
    await tap("Surge Starts");
    await runClock(11);

    expect(getAnnouncements()).toEqual(["Surge started", "Inhale", "Exhale", "Inhale"]);
  });

  describe("magic tap", () => {
    /** As in RCTViewComponentView, the nearest view with `onAccessibilityMagicTap` emits it. */
    function performMagicTap(focusedElement: Element) {
      const target = getHostAncestors(focusedElement).find(
        (ancestor) => ancestor.props.onAccessibilityMagicTap,
      );
      return runAndSettle(() => target?.props.onMagicTap());
    }

    test("starts and ends a surge", async () => {
      await performMagicTap(screen.getByTestId("labour-menu"));
      await runClock(10);
      await performMagicTap(screen.getByTestId("lower-overlay"));

      expect(screen.getByText("That one lasted 0:10")).toBeOnTheScreen();
    });
  });
}

if (Platform.OS === "android") {
  describe("Back", () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp");
    const pressBack = () => emitNativeEvent("hardwareBackPress");

    test("lowers the overlay and leaves the surge running", async () => {
      await tap("Surge Starts");
      await runClock(6);
      await pressBack();

      expect(screen.queryByTestId("lower-overlay")).toBeNull();
      expect(screen.getByTestId("surge-end")).toBeOnTheScreen();
      expect(exitApp).not.toHaveBeenCalled();
    });

    test("exits the app from the lowered tracker without ending the surge", async () => {
      await tap("Surge Starts", "Lower the breathing guide");
      await runClock(6);
      await pressBack();
      await relaunchApp();

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen.getByTestId("surge-end")).toBeOnTheScreen();
    });

    test("closes a sheet", async () => {
      await tap("Labour menu");
      await pressBack();

      expect(screen.queryByRole("button", { name: "End Session" })).toBeNull();
      expect(exitApp).not.toHaveBeenCalled();
    });

    test("pops a pushed screen and keeps the sheet beneath it open", async () => {
      await tap("For the call", /^When to call/);
      await pressBack();

      expect(screen.getByRole("heading", { name: "For the call" })).toBeOnTheScreen();
    });
  });
}
