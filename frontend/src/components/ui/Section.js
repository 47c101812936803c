import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Button from "./Button";
import Text from "./Text";

export default function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={[styles.head, action && styles.headWithAction]}>
        <Text variant="label" color="textSoft" level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="quiet" compact style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.xs,
    rowGap: space.md,
    paddingHorizontal: space.xxs,
  },
  headWithAction: { paddingBottom: space.xxs },
  title: { flexGrow: 1, maxWidth: "100%" },
  // The button's target is taller than the label, and borrows the space around the line.
  action: { maxWidth: "100%", marginVertical: -14, paddingHorizontal: space.xxs },
});
