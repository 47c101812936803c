import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say `text` when it appears. Browsers do so for `role="alert"`. */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
