import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import SavedRouteCard from "../../components/routes/SavedRouteCard";
import BlankState from "../../components/ui/BlankState";
import PagedList from "../../components/ui/PagedList";
import useSavedRoutes from "../../hooks/useSavedRoutes";

export default function SavedRoutesScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, routes } = useSavedRoutes();
  const toMap = { label: t("errors.noPage.action"), onPress: () => navigation.popTo("Tabs", { screen: "Explore" }) };
  return (
    <Page title={t("route.saved.title")} scroll={false}>
      <PagedList
        query={query}
        data={routes}
        renderItem={({ item }) => <SavedRouteCard route={item} />}
        empty={<BlankState icon="route" title={t("route.saved.none")} text={t("route.saved.howTo")} action={toMap} />}
      />
    </Page>
  );
}
