import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Button from "./Button";
import IconWell from "./IconWell";
import Text from "./Text";

/** Fills the place of missing content: why it is missing, and what to do next. */
export default function BlankState({ icon, title, text, action, style, children, ...props }) {
  return (
    <View style={[styles.blank, style]} {...props}>
      <IconWell icon={icon} size={68} />
      <View style={styles.words}>
        <Text variant="title" center>
          {title}
        </Text>
        {text ? (
          <Text color="textSoft" center>
            {text}
          </Text>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  words: { gap: space.xs, width: "100%", maxWidth: 360 },
  action: { minWidth: 180, maxWidth: "100%", marginTop: space.xxs },
});
