import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { fetchInbox, markInboxRead } from "../services/api/notifications";
import { refreshUnread } from "../services/inbox";
import { itemsOf } from "../utils/pages";
import usePagedQuery from "./usePagedQuery";
import useUnreadCount from "./useUnreadCount";

/** The inbox's query. What it shows counts as read, but is marked as new until it is next fetched. */
export default function useInbox() {
  const focused = useIsFocused();
  const unread = useUnreadCount();
  const query = usePagedQuery({
    queryKey: ["inbox", "entries"],
    fetchPage: fetchInbox,
    staleTime: 0,
  });
  const { mutate: markRead } = useMutation({ mutationFn: markInboxRead, onSuccess: refreshUnread });
  const { data, dataUpdatedAt, refetch } = query;
  const newestUnreadAt = itemsOf(data).find(({ readAt }) => !readAt)?.createdAt;

  useEffect(() => {
    if (focused && unread > 0) refetch({ cancelRefetch: false });
  }, [focused, unread, refetch]);

  // After every fetch, so that a mark which was lost on the way is made again.
  useEffect(() => {
    if (focused && newestUnreadAt) markRead(newestUnreadAt);
  }, [focused, newestUnreadAt, dataUpdatedAt, markRead]);

  return query;
}
