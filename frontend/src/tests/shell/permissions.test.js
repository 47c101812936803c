import { execFileSync } from "node:child_process";

// Config plugins add permissions unasked, and the stores ask about each one.
test("the phone apps ask for no permission that they do not use", () => {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const output = execFileSync(process.execPath, command, { env, stdio: "pipe" });
  const { ios, android } = JSON.parse(output);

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
