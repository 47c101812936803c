import { createSavedRoute, deleteSavedRoute } from "../../api/routes";
import { dropRoute, keepRoute } from "../../offline/keep";
import { queryClient } from "../../queryClient";

export const ROUTE_SUMMARIES = ["routes", "summaries"];
export const wholeRouteKey = (id) => ["routes", "saved", id];

function replaceSummary(id, ...replacements) {
  queryClient.setQueryData(
    ROUTE_SUMMARIES,
    (listed) => listed && [...replacements, ...listed.filter((route) => route.id !== id)],
  );
}

export default {
  saveRoute: {
    title: "route.saved.saving",
    icon: "route",
    send: createSavedRoute,
    invalidates: () => [ROUTE_SUMMARIES],
    onSent(route) {
      queryClient.setQueryData(wholeRouteKey(route.id), route);
      replaceSummary(route.id, route);
      keepRoute(route);
    },
  },
  deleteRoute: {
    title: "route.saved.delete",
    icon: "trash-can",
    deletes: true,
    send: deleteSavedRoute,
    invalidates: ({ id }) => [ROUTE_SUMMARIES, wholeRouteKey(id)],
    onSent(_, { id }) {
      replaceSummary(id);
      dropRoute(id);
    },
  },
};
