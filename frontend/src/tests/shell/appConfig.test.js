import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { globSync } from "tinyglobby";

import i18next from "../../i18n";

jest.mock("expo-linking", () => ({ createURL: () => "campfern:///" }));

const SERVER = "https://campfern.example";

const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
const env = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_PUBLIC_API_URL: SERVER,
  BUILD_NUMBER: "42",
};
const config = JSON.parse(execFileSync(process.execPath, command, { env, stdio: "pipe" }));
const { ios, android, locales } = config;

// Config plugins add permissions unasked, and the stores ask about each one.
test("the phone apps ask for no permission that they do not use", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.includes("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    // The development client's, which a release build strips.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(android.permissions.map((name) => name.split(".").pop()).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("both apps carry the same identifier and build number", () => {
  expect([ios.bundleIdentifier, ios.infoPlist.CFBundleVersion]).toEqual([
    "app.campfern.mobile",
    "42",
  ]);
  expect([android.package, android.versionCode]).toEqual(["app.campfern.mobile", 42]);
});

test("every language is declared, and words each permission prompt", () => {
  const english = {
    NSCameraUsageDescription: i18next.t("permissions.camera"),
    NSLocationWhenInUseUsageDescription: i18next.t("permissions.location"),
    NSPhotoLibraryUsageDescription: i18next.t("permissions.photos"),
  };
  expect(ios.infoPlist).toMatchObject(english);
  expect(ios.infoPlist.CFBundleLocalizations).toHaveLength(readdirSync("../common/locales").length);
  for (const locale of ios.infoPlist.CFBundleLocalizations) {
    expect(Object.keys(locales[locale].ios)).toEqual(Object.keys(english));
  }
});

test("both apps claim the server's campsite links", () => {
  expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
    "applinks:campfern.example",
  ]);
  const [activity] = config._internal.modResults.android.manifest.manifest.application[0].activity;
  const verified = activity["intent-filter"].filter(({ $ }) => $?.["android:autoVerify"]);
  expect(verified.flatMap(({ data }) => data.map(({ $ }) => $))).toEqual([
    {
      "android:scheme": "https",
      "android:host": "campfern.example",
      "android:pathPrefix": "/campsites/",
    },
  ]);
});

test("the navigator takes a link to the server as its own", async () => {
  process.env.EXPO_PUBLIC_API_URL = SERVER;
  const { linking } = await import("../../navigation/linking");
  expect(linking.prefixes).toContain(SERVER);
});

test("the privacy manifest gives every reason that the libraries do, and no tracking", () => {
  const cwd = path.join(require.resolve("expo/package.json"), "../..");
  const libraries = ["expo-*/ios", "react-native/React*", "@react-native-async-storage/*/ios"];
  const files = globSync(
    libraries.map((folder) => `${folder}/**/*.xcprivacy`),
    { cwd, absolute: true },
  );
  const needed = files.flatMap((file) => readFileSync(file, "utf8").match(/\b\w{4}\.\d\b/g) ?? []);
  const { NSPrivacyAccessedAPITypes: declared, NSPrivacyTracking } = ios.privacyManifests;

  expect(needed).not.toEqual([]);
  expect(declared.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons)).toEqual(
    expect.arrayContaining(needed),
  );
  expect(NSPrivacyTracking).toBe(false);
});
