import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useOnline from "../../hooks/useOnline";
import useSavedRoutes from "../../hooks/useSavedRoutes";
import LoadFailure from "../ui/LoadFailure";
import Section from "../ui/Section";
import SavedRouteCard from "./SavedRouteCard";

const SHOWN = 3;

/** The newest saved routes, and the way to all of them. It shows nothing while there are none. */
export default function SavedRoutesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, routes } = useSavedRoutes();
  // Offline, the top of Favourites has said so already.
  const failed = useOnline() && query.isError && !query.data;
  if (routes.length === 0 && !failed) return null;
  return (
    <Section
      title={t("route.saved.title")}
      action={{ label: t("route.saved.all"), onPress: () => navigation.navigate("SavedRoutes") }}
    >
      {routes.slice(0, SHOWN).map((route) => (
        <SavedRouteCard key={route.id} route={route} />
      ))}
      {failed && <LoadFailure inline error={query.error} onRetry={query.refetch} />}
    </Section>
  );
}
