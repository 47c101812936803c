import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useDialogs } from "../context/DialogContext";
import { deviceSystem } from "../services/deviceSystem";
import { enqueue } from "../services/outbox/outbox";
import { errorText } from "../utils/errorText";
import { navigationLink } from "../utils/routes/navigationLink";
import { routeTitle } from "../utils/routeText";

export default function useRouteActions() {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();

  // One lane, so that a route deleted to make room goes before the one that takes its place.
  const queue = (route, write) =>
    enqueue({ lane: "routes", label: routeTitle(t, route), ...write }).then(
      () => true,
      (error) => toast(errorText(t, error)),
    );

  return {
    async save(planned, { start, destination: { campsite, name } }) {
      const ends = { fromName: start.name, toName: name, campsiteId: campsite?.id, campsite };
      const route = { ...planned, ...ends, createdAt: new Date().toISOString() };
      if (await queue(route, { kind: "saveRoute", payload: route })) toast(t("route.saved.added"));
    },

    /** Asks first, and resolves to whether the route is gone. */
    async remove(route) {
      const agreed = await confirm({
        title: t("route.saved.deleteQuestion"),
        text: routeTitle(t, route),
        confirmLabel: t("route.saved.delete"),
        danger: true,
      });
      const write = { kind: "deleteRoute", payload: { id: route.id }, replaces: route.unsent?.id };
      return agreed && queue(route, write);
    },

    async handOver(destination, mode) {
      const warning = {
        title: t("route.handOver.title"),
        text: t("route.handOver.text"),
        confirmLabel: t("ui.continue"),
      };
      if (mode === "car" && !(await confirm(warning))) return;
      await Linking.openURL(navigationLink(deviceSystem(), destination, mode)).catch(() =>
        toast(t("route.handOver.noApp")),
      );
    },
  };
}
