import useOfflineAccess from "./useOfflineAccess";
import useOnline from "./useOnline";

/** Whether Plus has ended and the server, which `query` asks, is out of reach. */
export default function useOfflineLock(query) {
  const online = useOnline();
  const unanswered = query.data === undefined && Boolean(query.error?.unanswered);
  return useOfflineAccess() === "ended" && (!online || unanswered);
}
