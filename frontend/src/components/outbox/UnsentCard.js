import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { KINDS } from "../../services/outbox/kinds";
import { radius } from "../../theme/tokens";
import PhotoImage from "../photos/PhotoImage";
import Excerpt from "../posts/Excerpt";
import Card from "../ui/Card";
import Row from "../ui/Row";
import DiscardButton from "./DiscardButton";
import PendingMark from "./PendingMark";

export default function UnsentCard({ row }) {
  const { t } = useTranslation();
  const { icon, title } = KINDS[row.kind];
  const { text } = row.payload;
  return (
    <Card>
      <Row icon={icon} title={t(title)} subtitle={row.label} style={styles.heading}>
        {row.kind === "addPhoto" && <PhotoImage photo={row.payload} style={styles.photo} />}
      </Row>
      {text && text !== row.label ? <Excerpt text={text} /> : null}
      {row.state === "waiting" ? (
        <View style={styles.waiting}>
          <View>
            <PendingMark row={row} />
          </View>
          <DiscardButton row={row} />
        </View>
      ) : (
        <PendingMark row={row} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 0, paddingVertical: 0 },
  photo: { width: 56, height: 56, borderRadius: radius.sm },
  waiting: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
