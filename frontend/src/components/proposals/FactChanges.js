import { distanceM } from "@campfern/common/geo";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { apiAddress } from "../../services/api/client";
import { space } from "../../theme/tokens";
import { changesByFact } from "../../utils/editableFacts";
import { dotted } from "../../utils/format";
import { textDirection } from "../../utils/textDirection";
import Picture from "../photos/Picture";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import { factIcon, factLabel, valueText } from "./factWords";

const CLOSING = { field: "status", to: "hidden" };

/** Old and new values, from `[{ field, from?, to }]`. A field is an edit's or a correction's. */
export default function FactChanges({ changes }) {
  const edits = changes.map((change) => (change.field === "closed" ? CLOSING : change));
  return (
    <View role="list" style={styles.changes}>
      {changesByFact(edits).map((change) => (
        <Change key={change.fact} {...change} />
      ))}
    </View>
  );
}

function Change({ fact, from, to }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = fact === "position" && from && format.distance(distanceM(from, to));
  return (
    <View role="listitem" style={styles.change}>
      <Icon name={factIcon(fact)} color="textSoft" />
      <View style={styles.words}>
        <Text variant="small" color="textSoft">
          {dotted(factLabel(t, fact), distance && t("suggest.pin.moved", { distance }))}
        </Text>
        <View style={styles.values}>
          {from !== undefined && <Value old fact={fact} value={from} />}
          <View style={styles.outcome}>
            {from !== undefined && (
              <View accessible role="img" aria-label={t("owner.log.becomes")}>
                <Icon name="arrow-right" size={12} color="textSoft" />
              </View>
            )}
            <Value fact={fact} value={to} />
          </View>
        </View>
      </View>
    </View>
  );
}

function Value({ fact, value, old }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCover = fact === "coverPhotoId";
  if (isCover && value) {
    const source = { uri: apiAddress(`/photos/${value}/thumbnail.jpg`) };
    return <Picture source={source} label={t("photos.photo")} style={styles.photo} />;
  }
  return (
    <Text
      variant={old || fact === "description" ? "body" : "strong"}
      dir={fact === "description" && value ? textDirection(value) : undefined}
      color={old ? "textSoft" : "text"}
      style={[styles.value, old && styles.old]}
    >
      {isCover ? t("owner.firstPhoto") : valueText(fact, value, { t, format })}
    </Text>
  );
}

const styles = StyleSheet.create({
  changes: { gap: space.sm },
  change: { flexDirection: "row", gap: space.sm },
  words: { flex: 1, gap: 2 },
  values: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.xs },
  outcome: { flexDirection: "row", alignItems: "center", gap: space.xs, maxWidth: "100%" },
  value: { flexShrink: 1, maxWidth: "100%" },
  old: { textDecorationLine: "line-through" },
  photo: { width: 88, height: 66, borderRadius: space.xs },
});
