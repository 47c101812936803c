import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import CampsiteCard from "../../components/campsite/CampsiteCard";
import Page from "../../components/layout/Page";
import PendingMark from "../../components/outbox/PendingMark";
import BlankState from "../../components/ui/BlankState";
import PagedList from "../../components/ui/PagedList";
import RoundButton from "../../components/ui/RoundButton";
import useMapAction from "../../hooks/useMapAction";
import usePagedQuery from "../../hooks/usePagedQuery";
import { useEditRows, useWithUnsentEdits } from "../../hooks/useUnsentEdits";
import { fetchOwnCampsites } from "../../services/api/proposals";
import { campsiteName } from "../../utils/campsiteName";

const renderItem = ({ item }) => <OwnCampsite stored={item} />;

export default function MyCampsitesScreen() {
  const { t } = useTranslation();
  const toMap = useMapAction();
  const query = usePagedQuery({
    queryKey: ["campsites", "list", "own"],
    fetchPage: fetchOwnCampsites,
    // A claim may have been approved a moment ago.
    staleTime: 0,
  });

  return (
    <Page scroll={false} title={t("owner.myCampsites")}>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={
          <BlankState
            icon="key"
            title={t("owner.none")}
            text={t("owner.howToClaim")}
            action={toMap}
          />
        }
      />
    </Page>
  );
}

function OwnCampsite({ stored }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useWithUnsentEdits(stored);
  const [unsent] = useEditRows(site.id);
  return (
    <CampsiteCard
      site={site}
      onPress={() => navigation.navigate("Campsite", { id: site.id })}
      extra={<PendingMark brief row={unsent} />}
      trailing={
        <RoundButton
          icon="pen"
          variant="sunken"
          label={t("owner.editNamed", { name: campsiteName(t, site) })}
          onPress={() => navigation.navigate("OwnerEdit", { campsiteId: site.id })}
        />
      }
    />
  );
}
