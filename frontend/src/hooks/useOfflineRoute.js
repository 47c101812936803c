import { readKeptRoute } from "../services/offline/readRoute";
import { routeFile } from "../services/offline/store";
import { withFallback } from "./useOfflineCopy";
import useOfflineFile from "./useOfflineFile";

/** The `query` for a whole saved route, with the offline store as its fallback. */
export default function useOfflineRoute(query, id) {
  const { isKept, content } = useOfflineFile(routeFile(id), () => readKeptRoute(id));
  // The call may fail sooner than the file is read.
  return isKept && !content ? { ...query, isError: false } : withFallback(query, content);
}
