import { isUnlisted } from "./useCampsite";
import useOutboxRows from "./useOutboxRows";
import { useWholeRoute } from "./useRouteQueries";
import { isAboutRoute } from "./useSavedRoutes";

/** A saved route with its points and steps, from the outbox until it has been sent. */
export default function useSavedRoute(id) {
  const row = useOutboxRows((one) => isAboutRoute(one) && one.payload.id === id).at(-1);
  const query = useWholeRoute(id, { enabled: !row });
  if (row?.kind === "saveRoute") return { query, route: row.payload, unsent: row };
  return row || isUnlisted(query) ? { query, gone: true } : { query, route: query.data };
}
