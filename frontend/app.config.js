const { readdirSync } = require("node:fs");
const path = require("node:path");

const { version } = require("./package.json");
const privacyManifests = require("./privacyManifest");

const FERN = "#1d4a38";
const APP_ID = "app.campfern.mobile";

// Absolute, so that a config which extends this one finds them from its own folder.
const asset = (name) => path.join(__dirname, "assets", `${name}.png`);

const LOCALES = path.join(__dirname, "../common/locales");

// Android words its own permission prompts.
const IOS_PROMPTS = {
  NSCameraUsageDescription: "permissions.camera",
  NSLocationWhenInUseUsageDescription: "permissions.location",
  NSPhotoLibraryUsageDescription: "permissions.photos",
};

function promptsIn(texts) {
  const textAt = (key) => key.split(".").reduce((group, name) => group[name], texts);
  return Object.fromEntries(Object.entries(IOS_PROMPTS).map(([name, key]) => [name, textAt(key)]));
}

// The phones tell the two Chinese scripts apart.
const localeOf = (file) => path.parse(file).name.replace("zh", "zh-Hans");

const locales = Object.fromEntries(
  readdirSync(LOCALES).map((file) => [
    localeOf(file),
    { ios: promptsIn(require(path.join(LOCALES, file))) },
  ]),
);

// The phones verify a link's owner only over HTTPS.
const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = serverUrl?.startsWith("https://") ? [new URL(serverUrl).hostname] : [];

const buildNumber = process.env.BUILD_NUMBER || "1";

module.exports = {
  name: "Campfern",
  slug: "campfern",
  description: "Find a campsite for your tent, caravan or motorhome.",
  scheme: "campfern",
  version,
  platforms: ["ios", "android", "web"],
  icon: asset("icon"),
  userInterfaceStyle: "automatic",
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...locales.en.ios, CFBundleAllowMixedLocalizations: true },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    privacyManifests,
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/campsites/" }],
    })),
    // Firebase's file for this app. Without it Android gets no pushes.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: asset("adaptive-icon"),
      monochromeImage: asset("monochrome-icon"),
      backgroundColor: FERN,
    },
    // The template and some libraries ask for these by default. WRITE_EXTERNAL_STORAGE stays,
    // because up to Android 9 the image picker does not open the camera without it.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: asset("favicon"), themeColor: FERN },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: asset("splash"),
        imageWidth: 160,
        backgroundColor: FERN,
        dark: { image: asset("splash"), backgroundColor: "#1a3a2d" },
      },
    ],
    [
      "expo-location",
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-notifications", { icon: asset("notification-icon"), color: FERN }],
    ["expo-secure-store", { faceIDPermission: false }],
    // Android's map view needs a key even to show only OpenStreetMap tiles.
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    ["expo-localization", { supportedLocales: Object.keys(locales) }],
    "expo-sqlite",
  ],
};
