import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Row from "../ui/Row";

/** Stands where the author would, on a correction that campers' answers opened. */
export default function DisputeLine({ item, detail }) {
  const { t } = useTranslation();
  const title = t("answers.disagree", { count: item.campers });
  return <Row icon="user-group" title={title} subtitle={detail} style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
