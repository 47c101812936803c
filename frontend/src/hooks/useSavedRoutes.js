import { useMemo } from "react";

import useOutboxRows from "./useOutboxRows";
import { useRouteSummaries } from "./useRouteQueries";

export const isAboutRoute = ({ kind }) => kind === "saveRoute" || kind === "deleteRoute";

function layOver(routes, row) {
  if (row.kind === "deleteRoute" && row.state === "refused") return routes;
  const others = routes.filter(({ id }) => id !== row.payload.id);
  return row.kind === "saveRoute" ? [{ ...row.payload, unsent: row }, ...others] : others;
}

/** The user's saved `routes`, newest first. One that is still in the outbox has its row as `unsent`. */
export default function useSavedRoutes() {
  const query = useRouteSummaries();
  const rows = useOutboxRows(isAboutRoute);
  const routes = useMemo(() => rows.reduce(layOver, query.data ?? []), [rows, query.data]);
  return { query, routes };
}
