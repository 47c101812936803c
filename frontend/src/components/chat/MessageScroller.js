import { ScrollView } from "react-native";

/**
 * A browser reports the end of a scroll a moment later. If another screen has covered the list by
 * then, every measure in that report is 0, and the list would lose its place by it.
 */
export default function MessageScroller({ onScroll, ...props }) {
  const passOn = (event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event);
  return <ScrollView {...props} onScroll={passOn} />;
}
