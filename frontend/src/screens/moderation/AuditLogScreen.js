import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import AuditEntry from "../../components/moderation/AuditEntry";
import forModerators from "../../components/moderation/forModerators";
import NeedsConnection from "../../components/moderation/NeedsConnection";
import BlankState from "../../components/ui/BlankState";
import PagedList from "../../components/ui/PagedList";
import { useAuditLog } from "../../hooks/useModerationLists";

function AuditLogScreen() {
  const { t } = useTranslation();
  const query = useAuditLog();
  return (
    <Page title={t("moderation.auditLog")} scroll={false}>
      {query.data && <NeedsConnection pinned />}
      <PagedList
        query={query}
        renderItem={({ item }) => <AuditEntry entry={item} />}
        empty={<BlankState icon="clock-rotate-left" title={t("moderation.emptyLog")} />}
      />
    </Page>
  );
}

export default forModerators(AuditLogScreen);
