import { MAX_SAVED_ROUTES } from "@campfern/common/route";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import useAccountAction from "../../hooks/useAccountAction";
import useRouteActions from "../../hooks/useRouteActions";
import useSavedRoutes from "../../hooks/useSavedRoutes";
import Button from "../ui/Button";

/** Saves a planned route, and from then on leads to the saved ones. */
export default function SaveRouteButton({ route, start, destination, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useDialogs();
  const { routes } = useSavedRoutes();
  const actions = useRouteActions();
  const save = useAccountAction(() =>
    routes.length < MAX_SAVED_ROUTES
      ? actions.save(route, { start, destination })
      : toast(t("route.saved.full")),
  );

  const saved = routes.find(({ id }) => id === route.id);
  if (!saved) {
    return (
      <Button
        compact
        variant="secondary"
        icon="bookmark"
        label={t("ui.save")}
        onPress={save}
        style={style}
      />
    );
  }
  const look =
    saved.unsent?.state === "refused"
      ? { variant: "danger", icon: "circle-exclamation", label: t("outbox.title") }
      : { variant: "accent", icon: "check", label: t("route.saved.done") };
  return (
    <Button compact {...look} onPress={() => navigation.navigate("SavedRoutes")} style={style} />
  );
}
