import { QUEUES } from "@campfern/common/community";
import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import forModerators from "../../components/moderation/forModerators";
import QueueList from "../../components/moderation/QueueList";
import QueueTabs from "../../components/moderation/QueueTabs";
import RoundButton from "../../components/ui/RoundButton";

function QueueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queue = QUEUES.find((name) => name === route.params?.queue) ?? QUEUES[0];
  return (
    <Page
      title={t("moderation.queue")}
      scroll={false}
      actions={
        <RoundButton
          variant="onBrand"
          icon="clock-rotate-left"
          label={t("moderation.auditLog")}
          onPress={() => navigation.navigate("AuditLog")}
        />
      }
      header={
        <QueueTabs value={queue} onChange={(next) => navigation.setParams({ queue: next })} />
      }
    >
      <QueueList key={queue} queue={queue} />
    </Page>
  );
}

export default forModerators(QueueScreen);
