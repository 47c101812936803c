import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Page from "../../components/layout/Page";
import CampsiteGate from "../../components/proposals/CampsiteGate";
import EditEntry from "../../components/proposals/EditEntry";
import UnsentEdits from "../../components/proposals/UnsentEdits";
import BlankState from "../../components/ui/BlankState";
import PagedList from "../../components/ui/PagedList";
import usePagedQuery from "../../hooks/usePagedQuery";
import { fetchEdits } from "../../services/api/proposals";
import { campsiteName } from "../../utils/campsiteName";

const renderItem = ({ item }) => <EditEntry entry={item} />;

export default function EditLogScreen() {
  const { t } = useTranslation();
  return (
    <CampsiteGate editorsOnly title={t("owner.log.title")}>
      {(site) => <Log site={site} />}
    </CampsiteGate>
  );
}

function Log({ site }) {
  const { t } = useTranslation();
  const query = usePagedQuery({
    queryKey: ["campsites", "edits", site.id],
    fetchPage: (page) => fetchEdits(site.id, page),
  });

  return (
    <Page scroll={false} title={t("owner.log.title")} subtitle={campsiteName(t, site)}>
      <PagedList
        query={query}
        renderItem={renderItem}
        ListHeaderComponent={<UnsentEdits campsiteId={site.id} style={styles.unsent} />}
        empty={
          <BlankState
            icon="clock-rotate-left"
            title={t("owner.log.empty")}
            text={t("owner.log.emptyHint")}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  unsent: { marginBottom: 10 },
});
