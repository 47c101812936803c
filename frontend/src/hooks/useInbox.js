import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { refreshAccount } from "../services/account/session";
import { fetchInbox, markInboxRead } from "../services/api/notifications";
import { refreshUnread } from "../services/inbox";
import { itemsOf } from "../utils/pages";
import useBlockedIds from "./useBlockedIds";
import usePagedQuery from "./usePagedQuery";
import useUnreadCount from "./useUnreadCount";

/** What the inbox shows counts as read, but is marked as new until it is next fetched. */
export default function useInbox() {
  const focused = useIsFocused();
  const unread = useUnreadCount();
  const blockedIds = useBlockedIds();
  const query = usePagedQuery({
    queryKey: ["inbox", "entries"],
    fetchPage: fetchInbox,
    staleTime: 0,
  });
  const { mutate: markRead } = useMutation({ mutationFn: markInboxRead, onSuccess: refreshUnread });
  const { data, dataUpdatedAt, refetch } = query;
  const entries = itemsOf(data);
  const newestUnreadAt = entries.find(({ readAt }) => !readAt)?.createdAt;

  useEffect(() => {
    if (focused && unread > 0) refetch({ cancelRefetch: false });
  }, [focused, unread, refetch]);

  // After every fetch, so that a mark which was lost on the way is made again.
  useEffect(() => {
    if (focused && newestUnreadAt) markRead(newestUnreadAt);
  }, [focused, newestUnreadAt, dataUpdatedAt, markRead]);

  // The news may be that the user is now an owner, or suspended.
  useEffect(() => {
    if (newestUnreadAt) refreshAccount();
  }, [newestUnreadAt]);

  return { query, entries: entries.filter(({ actorId }) => !blockedIds.includes(actorId)) };
}
