import { StyleSheet } from "react-native";

import Row from "../ui/Row";

export default function CardHeading(props) {
  return <Row level={2} style={styles.flush} {...props} />;
}

const styles = StyleSheet.create({
  flush: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
