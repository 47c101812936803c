import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";

export default function ChipRow(props) {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
