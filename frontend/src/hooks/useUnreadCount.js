import { useQuery } from "@tanstack/react-query";

import { fetchUnread } from "../services/api/notifications";
import { UNREAD_KEY } from "../services/inbox";
import useAccount from "./useAccount";
import useOnline from "./useOnline";

// A push, the chat's socket, a resume and a visit to Profile all ask sooner.
const ASK_EVERY_MS = 5 * 60_000;

export default function useUnreadCount() {
  const { user } = useAccount();
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: fetchUnread,
    enabled: Boolean(user),
    refetchInterval: useOnline() && ASK_EVERY_MS,
  });
  return data?.unread ?? 0;
}
