import { Platform, ScrollView } from "react-native";

function BrowserScroller({ onScroll, ...props }) {
  const passOn = (event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event);
  // Without a throttle, only the start and the end of a scroll are reported.
  return <ScrollView scrollEventThrottle={1} {...props} onScroll={passOn} />;
}

/**
 * A long list's `renderScrollComponent`. A browser reports the end of a scroll a moment later. If
 * another screen has covered the list by then, every measure is 0, and the list would lose its place.
 */
export const listScroller = Platform.select({ web: BrowserScroller });
