import { useFocusEffect } from "@react-navigation/native";
import { useIsFetching } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useOfflineAccess from "../../hooks/useOfflineAccess";
import { useKept } from "../../hooks/useOfflineCopy";
import useOnline from "../../hooks/useOnline";
import { refreshIfDue } from "../../services/offline/keepCurrent";
import { REFRESH_KEY } from "../../services/offline/store";
import { space } from "../../theme/tokens";
import { dotted } from "../../utils/format";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import Text from "../ui/Text";

/** Whether it is safe to drive out of signal, or what Plus would add now that there is none. */
export default function OfflineStatus({ style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const access = useOfflineAccess();
  const cachedAt = useKept((copy) => copy.cachedAt);
  const refreshing = useIsFetching({ queryKey: REFRESH_KEY }) > 0;
  useFocusEffect(refreshIfDue);

  if (access !== "open") {
    if (online) return null;
    return (
      <Notice
        tone="warning"
        icon="link-slash"
        title={t("ui.offline")}
        text={t("offline.plusAdds")}
        style={style}
      />
    );
  }
  if (!cachedAt && !refreshing) {
    const retry = { label: t("ui.retry"), onPress: refreshIfDue };
    return <Notice tone="warning" text={t("offline.incomplete")} action={retry} style={style} />;
  }

  const age = cachedAt && !online && t("offline.updated", { when: format.ago(cachedAt) });
  const [icon, color] = cachedAt ? ["circle-check", "success"] : ["circle-down", "textSoft"];
  return (
    <View role="status" style={[styles.status, style]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="small" color="textSoft" style={styles.words}>
        {cachedAt ? dotted(t("offline.ready"), age) : t("offline.saving")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: space.xxs },
  words: { flexShrink: 1 },
});
