import { StyleSheet } from "react-native";

import { space } from "../../../theme/tokens";
import Text from "../../ui/Text";

export default function Description({ site }) {
  if (!site.description) return null;
  return (
    <Text selectable style={styles.text}>
      {site.description}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.xxs, marginTop: -space.xs },
});
