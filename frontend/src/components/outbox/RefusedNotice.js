import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { KINDS } from "../../services/outbox/kinds";
import { retryRow } from "../../services/outbox/outbox";
import { space } from "../../theme/tokens";
import { errorText } from "../../utils/errorText";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import DiscardButton from "./DiscardButton";

/** Why the server refused `row`, and the ways on. `onEdit` stands in for its kind's editor. */
export default function RefusedNotice({ row, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [screen, params] = KINDS[row.kind].editor?.(row.payload) ?? [];
  const openEditor = () => navigation.navigate(screen, { ...params, refusedId: row.id });
  // There is no form here to put a field's objection beside.
  const [reason] = Object.values(row.refusal.fields ?? {});
  const look = { compact: true, variant: "secondary", style: styles.action };

  return (
    <View style={styles.refusal}>
      <Notice tone="danger" text={errorText(t, { ...row.refusal, fields: { reason } })} />
      <View style={styles.actions}>
        <DiscardButton {...look} row={row} />
        <Button {...look} label={t("ui.retry")} onPress={() => retryRow(row)} />
        {(onEdit || screen) && (
          <Button {...look} label={t("outbox.edit")} onPress={onEdit ?? openEditor} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { alignSelf: "stretch", gap: space.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  action: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
});
