import { isUnlisted } from "./useCampsite";
import useOfflineLock from "./useOfflineLock";
import useOutboxRows from "./useOutboxRows";
import { useWholeRoute } from "./useRouteQueries";
import { isAboutRoute } from "./useSavedRoutes";

/** A saved route with its points and steps, from the outbox until it has been sent. */
export default function useSavedRoute(id) {
  const row = useOutboxRows((one) => isAboutRoute(one) && one.payload.id === id).at(-1);
  const query = useWholeRoute(id, { enabled: !row });
  const locked = useOfflineLock(query);
  if (row?.kind === "saveRoute") return { query, route: row.payload, unsent: row };
  if (row || isUnlisted(query)) return { query, gone: true };
  return { query, route: locked ? undefined : query.data };
}
