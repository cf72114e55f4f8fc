import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { resolve } from "node:path";

type ManifestPermission = { $: { "android:name": string; "tools:node"?: string } };

const PROJECT_ROOT = resolve(__dirname, "../..");

/** Returns app.json together with the native files that its config plugins generate. */
function introspectConfig() {
  const json = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
    },
  );
  return JSON.parse(json);
}

const config = introspectConfig();
const { infoPlist, entitlements, podfileProperties } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

describe("iOS", () => {
  test("has no permission prompt, such as for the microphone or Face ID", () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  });

  test("has no background mode", () => {
    expect(infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("has no entitlement", () => {
    expect(entitlements).toEqual({});
  });

  test("keeps App Transport Security on", () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("declares no tracking and no collected data", () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("lets `pod install` merge the libraries' NSPrivacyAccessedAPITypes", () => {
    expect(podfileProperties["apple.privacyManifestAggregationEnabled"]).not.toBe("false");
  });
});

describe("Android", () => {
  /** Lists the permissions whose `tools:node` attribute equals `mergeRule`. */
  function getPermissions(mergeRule?: "remove") {
    const permissions: ManifestPermission[] = manifest["uses-permission"];
    return permissions
      .filter(({ $ }) => $["tools:node"] === mergeRule)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  }

  test("requests only the network, audio settings and vibration", () => {
    expect(getPermissions().sort()).toEqual(["INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  });

  test.each([
    "RECORD_AUDIO",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
  ])("removes %s from the merged manifest", (permission) => {
    expect(getPermissions("remove")).toContain(permission);
  });

  test("has no background audio service", () => {
    expect(manifest.application[0]).not.toHaveProperty("service");
  });

  test("disables backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});

describe("identity", () => {
  const [, splash] = config.plugins.find(([name]: [string]) => name === "expo-splash-screen");

  test("both platforms use the same identifier", () => {
    expect(config.ios.bundleIdentifier).toBe("app.cradletide");
    expect(config.android.package).toBe("app.cradletide");
  });

  test("the version and build numbers are set", () => {
    expect(infoPlist.CFBundleShortVersionString).toMatch(/^\d+\.\d+\.\d+$/);
    expect(infoPlist.CFBundleVersion).toMatch(/^\d+$/);
    expect(config.android.versionCode).toBeGreaterThan(0);
  });

  test.each([
    ["icon", config.icon],
    ["adaptive icon", config.android.adaptiveIcon.foregroundImage],
    ["monochrome icon", config.android.adaptiveIcon.monochromeImage],
    ["light splash image", splash.image],
    ["dark splash image", splash.dark.image],
  ])("the %s exists", (_name, imagePath) => {
    expect(existsSync(resolve(PROJECT_ROOT, imagePath))).toBe(true);
  });
});

test("the layout stays left-to-right in a right-to-left locale", () => {
  const androidStrings = config._internal.modResults.android.strings.resources.string;

  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(androidStrings).toContainEqual({
    $: expect.objectContaining({ name: "ExpoLocalization_supportsRTL" }),
    _: "false",
  });
});
