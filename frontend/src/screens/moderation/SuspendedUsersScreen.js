import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import forModerators from "../../components/moderation/forModerators";
import NeedsConnection from "../../components/moderation/NeedsConnection";
import PersonLine from "../../components/safety/PersonLine";
import BlankState from "../../components/ui/BlankState";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import PagedList from "../../components/ui/PagedList";
import useFormat from "../../hooks/useFormat";
import { useSuspensions } from "../../hooks/useModerationLists";
import useModeratorTools from "../../hooks/useModeratorTools";

function SuspendedUsersScreen() {
  const { t } = useTranslation();
  const query = useSuspensions();
  return (
    <Page title={t("moderation.suspendedUsers")} scroll={false}>
      {query.data && <NeedsConnection pinned />}
      <PagedList
        query={query}
        renderItem={({ item }) => <SuspendedPerson person={item} />}
        empty={<BlankState icon="user-check" title={t("moderation.noSuspensions")} />}
      />
    </Page>
  );
}

function SuspendedPerson({ person }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { unsuspend } = useModeratorTools();
  const since = t("moderation.since", { date: format.date(person.suspendedAt) });
  return (
    <Card role="group" aria-label={person.displayName}>
      <PersonLine person={person} detail={since}>
        <Button compact variant="secondary" {...unsuspend(person)} />
      </PersonLine>
    </Card>
  );
}

export default forModerators(SuspendedUsersScreen);
