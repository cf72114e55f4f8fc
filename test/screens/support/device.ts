import AsyncStorage from "@react-native-async-storage/async-storage";
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { loadAsync } from "expo-font";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { AppState, type AppStateStatus, Share, View } from "react-native";

/** Every view reports these bounds, because Jest performs no layout. */
export const VIEW_BOUNDS = { x: 20, y: 0, width: 350, height: 100 };

function createDeviceState() {
  return {
    storage: new Map<string, string>(),
    isStorageFull: false,
    secureStorage: new Map<string, string>(),
    keepAwakeTags: new Set<string | undefined>(),
    players: [] as FakePlayer[],
    /** File names without the extension, in the order of the `play()` calls. */
    playedSounds: [] as string[],
    appStateListeners: new Set<(state: AppStateStatus) => void>(),
  };
}

/** The state behind the mocked native modules. It survives a relaunch, but not a test. */
export const device = createDeviceState();

/** Plays until paused: it has no duration. */
class FakePlayer {
  playing = false;
  muted = false;
  currentTime = 0;
  private isSuspended = false;

  constructor(readonly soundName: string) {}

  async seekTo(seconds: number) {
    this.currentTime = seconds;
  }

  play() {
    this.playing = true;
    device.playedSounds.push(this.soundName);
  }

  pause() {
    this.playing = false;
  }

  /** As in expo-audio's AudioModule, a `pause()` in the background does not prevent resuming. */
  handleAppState(state: AppStateStatus) {
    if (state === "background" && this.playing) {
      this.isSuspended = true;
      this.playing = false;
    } else if (state === "active" && this.isSuspended) {
      this.isSuspended = false;
      this.playing = true;
    }
  }
}

export function getAudibleSounds() {
  return device.players
    .filter((player) => player.playing && !player.muted)
    .map((player) => player.soundName);
}

export function getHapticPulses() {
  return jest.mocked(impactAsync).mock.calls.map(([style]) => style);
}

export function emitAppState(state: AppStateStatus) {
  for (const player of device.players) player.handleAppState(state);
  AppState.currentState = state;
  for (const listener of [...device.appStateListeners]) listener(state);
}

function mockStorage() {
  const { getAllKeys, getItem, setItem, removeItem } = jest.mocked(AsyncStorage);
  getAllKeys.mockImplementation(async () => [...device.storage.keys()]);
  getItem.mockImplementation(async (key) => device.storage.get(key) ?? null);
  removeItem.mockImplementation(async (key) => void device.storage.delete(key));
  setItem.mockImplementation(async (key, value) => {
    if (device.isStorageFull) throw new Error("SQLITE_FULL");
    device.storage.set(key, value);
  });
}

function mockSecureStorage() {
  const { secureStorage } = device;
  jest.mocked(getItemAsync).mockImplementation(async (key) => secureStorage.get(key) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (key, value) => {
    secureStorage.set(key, value);
  });
}

function mockAudio() {
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  jest.mocked(createAudioPlayer).mockImplementation((source) => {
    const player = new FakePlayer(String(source));
    device.players.push(player);
    return player as unknown as AudioPlayer;
  });
}

function mockKeepAwake() {
  const tags = device.keepAwakeTags;
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void tags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void tags.delete(tag));
}

function mockAppState() {
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    device.appStateListeners.add(listener);
    return { remove: () => device.appStateListeners.delete(listener) };
  });
}

/** Restores a fresh install in the foreground, with every native call succeeding. */
export function resetDevice() {
  Object.assign(device, createDeviceState());
  mockStorage();
  mockSecureStorage();
  mockAudio();
  mockKeepAwake();
  mockAppState();
  jest.mocked(loadAsync).mockResolvedValue();
  jest.mocked(impactAsync).mockResolvedValue();
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  // The preset's View mock lacks the DOM node API of a Fabric view.
  Object.assign(View.prototype, { isConnected: true, getBoundingClientRect: () => VIEW_BOUNDS });
}
