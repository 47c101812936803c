import { accountStore } from "./account/accountStore";
import { queryClient } from "./queryClient";

export const UNREAD_KEY = ["inbox", "unread"];

export const refreshUnread = () => queryClient.invalidateQueries({ queryKey: UNREAD_KEY });

/** A live chat message that answers or mentions the reader shows on the badge at once. */
export function noticeMessage({ replyTo, mentions }) {
  const { user } = accountStore.getState();
  if (user && [replyTo?.userId, ...mentions].includes(user.id)) refreshUnread();
}
