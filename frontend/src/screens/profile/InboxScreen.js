import { useTranslation } from "react-i18next";

import InboxEntry from "../../components/inbox/InboxEntry";
import Page from "../../components/layout/Page";
import BlankState from "../../components/ui/BlankState";
import PagedList from "../../components/ui/PagedList";
import useInbox from "../../hooks/useInbox";

export default function InboxScreen() {
  const { t } = useTranslation();
  const { query, entries } = useInbox();
  return (
    <Page title={t("inbox.title")} scroll={false}>
      <PagedList
        query={query}
        data={entries}
        renderItem={({ item }) => <InboxEntry entry={item} />}
        empty={<BlankState icon="inbox" title={t("inbox.empty")} text={t("inbox.emptyHint")} />}
      />
    </Page>
  );
}
