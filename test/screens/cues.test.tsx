import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { impactAsync } from "expo-haptics";

import {
  launchApp,
  launchTracker,
  recordSurge,
  runClock,
  seedEntitlement,
  seedPrefs,
  setAppState,
  tap,
} from "./support/appDriver";
import { device, getAudibleSounds, getHapticPulses } from "./support/device";

const INHALE_PULSES = ["light", "medium"];
const HOLD_PULSES = ["light"];
const EXHALE_PULSES = ["medium", "light", "soft"];
const FINISH_PULSES = ["soft", "soft", "soft", "soft"];

async function startBoxBreathing() {
  await launchApp();
  await tap(/^Box Breathing/, "Start");
}

function delayAudioMode(delayMs: number) {
  jest
    .mocked(setAudioModeAsync)
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

beforeEach(() => seedPrefs({ soundOn: true }));

describe("haptics", () => {
  test("each breathing phase has its own pattern", async () => {
    await startBoxBreathing();
    await runClock(11);

    expect(getHapticPulses()).toEqual([...INHALE_PULSES, ...HOLD_PULSES, ...EXHALE_PULSES]);
  });

  test("a surge's start and end replace the breathing patterns that they overlap", async () => {
    await launchTracker();
    await recordSurge(4);
    await runClock(1);

    expect(getHapticPulses()).toEqual(["heavy", EXHALE_PULSES[0], "heavy", "heavy"]);
  });

  test("none play once switched off in Settings", async () => {
    await launchTracker();
    await tap("Settings", "Haptics", "Back");
    await recordSurge(11);

    expect(impactAsync).not.toHaveBeenCalled();
  });
});

describe("sound", () => {
  test("each breathing phase plays its sound", async () => {
    await startBoxBreathing();
    await runClock(15);

    expect(device.playedSounds).toEqual(["inhale-4", "hold", "exhale-4", "hold"]);
  });

  test("a surge is confirmed at both ends and guided in between", async () => {
    await launchTracker();
    await recordSurge(9);

    expect(device.playedSounds).toEqual(["surge-start", "inhale-4", "exhale-6", "surge-end"]);
  });

  test("no player is created until the audio mode mixes with other apps", async () => {
    delayAudioMode(1000);
    await startBoxBreathing();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: "mixWithOthers",
      playsInSilentMode: true,
    });
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test("the audio session is untouched while sound is off", async () => {
    seedPrefs({ soundOn: false });
    await startBoxBreathing();
    await runClock(5);

    expect(setAudioModeAsync).not.toHaveBeenCalled();
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test("switching it off stops the current sound", async () => {
    await startBoxBreathing();
    await tap("Sound");

    expect(getAudibleSounds()).toEqual([]);
  });

  test("Resume continues from the paused position", async () => {
    await startBoxBreathing();
    await runClock(2.5);
    await tap("Pause");
    await runClock(10);
    expect(getAudibleSounds()).toEqual([]);

    await tap("Resume");
    expect(getAudibleSounds()).toEqual(["inhale-4"]);
    expect(device.players[0]?.currentTime).toBe(2.5);
  });

  test("changing another preference does not restart the current sound", async () => {
    await launchTracker();
    await tap("Surge Starts", "Lower the breathing guide", "Labour menu", "Night colours");

    expect(device.playedSounds).toEqual(["surge-start", "inhale-4"]);
  });
});

describe("late and overlapping cues", () => {
  test.each([
    ["in the background", () => setAppState("background")],
    ["after leaving the screen", () => tap("Back")],
  ])("no cue plays %s", async (_condition, leaveScreen) => {
    await startBoxBreathing();
    await leaveScreen();
    await runClock(10);

    expect(getHapticPulses()).toEqual([INHALE_PULSES[0]]);
    expect(device.playedSounds).toEqual(["inhale-4"]);
    expect(getAudibleSounds()).toEqual([]);
  });

  test("after the background, only the current phase plays, from its current position", async () => {
    await launchTracker();
    await tap("Surge Starts");
    await setAppState("background");
    await runClock(26);
    await setAppState("active");

    expect(getHapticPulses()).toEqual(["heavy"]);
    expect(getAudibleSounds()).toEqual(["exhale-6"]);
    expect(device.players.at(-1)?.currentTime).toBe(2);
  });

  test("a short sound that loads late is dropped", async () => {
    delayAudioMode(1000);
    await launchApp();
    await tap("Foundation", /^Slow Kegels/, "Start");
    await runClock(6);

    expect(device.playedSounds).toEqual(["relax"]);
  });

  test("Quick Flicks plays one cue per phase, and one at a time", async () => {
    seedEntitlement();
    await launchApp();
    await tap("Foundation", /^Quick Flicks/, "Start");
    for (let second = 0; second < 20; second += 1) {
      expect(getAudibleSounds()).toEqual([second % 2 === 0 ? "squeeze" : "relax"]);
      await runClock(1);
    }
    await runClock(5);

    const repetitionPulses = Array(10).fill(["rigid", "rigid", "soft"]).flat();
    expect(getHapticPulses()).toEqual([...repetitionPulses, ...FINISH_PULSES]);
    expect(device.playedSounds).toEqual([...Array(10).fill(["squeeze", "relax"]).flat(), "finish"]);
  });
});

describe("keep-awake", () => {
  test("is not held before a practice starts", async () => {
    await launchApp();
    await tap(/^Box Breathing/);

    expect(device.keepAwakeTags.size).toBe(0);
  });

  test.each(["End", "Back"])("is held during a practice until %s", async (buttonName) => {
    await startBoxBreathing();
    expect(device.keepAwakeTags.size).toBe(1);

    await tap(buttonName);
    expect(device.keepAwakeTags.size).toBe(0);
  });

  test.each([
    ["another tab opens", () => tap("Breathe")],
    ["Settings opens", () => tap("Settings")],
    ["the app enters the background", () => setAppState("background")],
    ["the session ends", () => tap("Labour menu", "End Session", "Stopped")],
  ])("is held by the tracker until %s", async (_condition, leaveTracker) => {
    await launchTracker();
    expect(device.keepAwakeTags.size).toBe(1);

    await leaveTracker();
    expect(device.keepAwakeTags.size).toBe(0);
  });
});
