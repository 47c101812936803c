import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useQueueCounts from "../../hooks/useQueueCounts";
import MenuRow from "../ui/MenuRow";

/** A moderator's way into the queue, which says how much is waiting there. */
export default function QueueRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = Object.entries(useQueueCounts() ?? {});
  const count = counts.reduce((sum, [, waiting]) => sum + waiting, 0);
  const [queue] = counts.find(([, waiting]) => waiting > 0) ?? [];

  return (
    <MenuRow
      icon="shield-halved"
      title={t("moderation.queue")}
      value={count > 0 ? t("moderation.waiting", { count }) : undefined}
      onPress={() => navigation.navigate("Queue", queue && { queue })}
    />
  );
}
