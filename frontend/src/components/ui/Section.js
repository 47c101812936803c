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
  head: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: space.xxs },
  // The button's target is taller than the label, and borrows the space around the line.
  headWithAction: { marginTop: -14, marginBottom: -10 },
  title: { flex: 1 },
  action: { flexShrink: 1, paddingHorizontal: space.xxs },
});
