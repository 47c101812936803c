// The reasons that React Native and the Expo modules give in their own manifests. Apple does not
// read those of every statically linked library, so the app repeats them.
const API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  DiskSpace: ["85F4.1", "E174.1"],
  SystemBootTime: ["35F9.1"],
};

// What the privacy notice lists, in Apple's words. A saved route holds the position of its start.
const COLLECTED = [
  "EmailAddress",
  "UserID",
  "DeviceID",
  "PreciseLocation",
  "PhotosorVideos",
  "EmailsOrTextMessages",
  "OtherUserContent",
  "PurchaseHistory",
];

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};
