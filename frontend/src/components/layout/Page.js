import { useState } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import { themed } from "../../theme/themed";
import { column, radius, space } from "../../theme/tokens";
import PageFooter from "./PageFooter";
import PageHeader from "./PageHeader";

/**
 * A screen: the fern header (`title`, `subtitle`, `actions`, and `header` beneath them), a scrolling
 * column, and a `footer` that stays above the keyboard. Outside the tabs it has a back arrow, which
 * `onBack` redirects or, as null, removes. Turn `scroll` off for a list or a map, which get the bare area.
 */
export default function Page({ header, footer, scroll = true, children, ...heading }) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const window = useWindowDimensions();
  // KeyboardAvoidingView assumes that it starts at the window's top, which an iOS modal does not.
  const [top, setTop] = useState(0);

  return (
    <KeyboardAvoidingView
      role="main"
      // Android too: an edge-to-edge window is not resized for the keyboard.
      behavior="padding"
      keyboardVerticalOffset={top - (footer ? clearance : 0)}
      onLayout={(event) => setTop(window.height - event.nativeEvent.layout.height)}
      style={styles.page}
    >
      <PageHeader {...heading}>{header}</PageHeader>
      {scroll ? (
        <ScrollView
          // So that the arrow keys can scroll a page that is all text.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.underHeader}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.xl + (footer ? 0 : clearance) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.area}>{children}</View>
      )}
      {footer && <PageFooter>{footer}</PageFooter>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    area: { flex: 1 },
    // Content slides behind the header's rounded corners, and is not cut off in a line below them.
    underHeader: { marginTop: -radius.xl },
    content: {
      ...column,
      flexGrow: 1,
      gap: space.lg,
      paddingHorizontal: space.md,
      paddingTop: radius.xl + space.lg,
    },
  }),
);
