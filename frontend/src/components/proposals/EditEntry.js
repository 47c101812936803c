import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useIsModerator from "../../hooks/useIsModerator";
import useModeratorTools from "../../hooks/useModeratorTools";
import { space } from "../../theme/tokens";
import { dotted } from "../../utils/format";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Monogram from "../ui/Monogram";
import Tag from "../ui/Tag";
import Text from "../ui/Text";
import FactChanges from "./FactChanges";

export default function EditEntry({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isModerator = useIsModerator();
  const { undo } = useModeratorTools();
  const { actor, action, changes, createdAt, undoneAt, canUndo } = entry;

  return (
    <Card role="article">
      <View style={styles.head}>
        <Monogram name={actor?.displayName} />
        <View style={styles.who}>
          <Text variant="strong">{actor?.displayName ?? t("moderation.deletedAccount")}</Text>
          <Text variant="small" color="textSoft">
            {dotted(format.date(createdAt), format.time(createdAt))}
          </Text>
        </View>
      </View>
      {action === "edit_reverted" && (
        <Tag tone="accent" icon="rotate-left" label={t("owner.log.reverted")} />
      )}
      {undoneAt && <Tag icon="rotate-left" label={t("moderation.undone")} />}
      <FactChanges changes={changes} />
      {isModerator && canUndo && (
        <Button compact variant="secondary" style={styles.undo} {...undo(entry)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: space.sm },
  who: { flex: 1 },
  undo: { alignSelf: "flex-end" },
});
