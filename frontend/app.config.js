const path = require("node:path");

const { version } = require("./package.json");

const FERN = "#1d4a38";
const APP_ID = "app.campfern.mobile";

// Absolute, so that a config which extends this one finds them from its own folder.
const asset = (name) => path.join(__dirname, "assets", `${name}.png`);

module.exports = {
  name: "Campfern",
  slug: "campfern",
  description: "Find a campsite for your tent, caravan or motorhome.",
  scheme: "campfern",
  version,
  platforms: ["ios", "android", "web"],
  icon: asset("icon"),
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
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
        locationWhenInUsePermission:
          "Campfern uses your location to show campsites near you and how far away they are.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Campfern uses the photos that you choose to share.",
        cameraPermission: "Campfern uses the camera when you take a photo to share.",
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: asset("notification-icon"), color: FERN }],
    ["expo-secure-store", { faceIDPermission: false }],
    // Android's map view needs a key even to show only OpenStreetMap tiles.
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    "expo-localization",
    "expo-sqlite",
  ],
};
