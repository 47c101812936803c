import { useMemo } from "react";

import { holds, withoutAuthors } from "../utils/chat/timeline";
import useAccount from "./useAccount";
import useBlockedIds from "./useBlockedIds";
import useOutboxRows from "./useOutboxRows";

const NONE = [];

/** A timeline's messages, and after them those still unsent, each of which has its `outboxRow`. */
export default function useChatMessages(country, timeline) {
  const { user, isPlus } = useAccount();
  const rows = useOutboxRows(
    (row) => row.kind === "chatMessage" && row.payload.country === country,
  );
  const blockedIds = useBlockedIds();
  const received = timeline?.messages ?? NONE;

  return useMemo(() => {
    const asMessage = (row) => ({
      ...row.payload,
      userId: user.id,
      author: user,
      colour: isPlus ? user.chatColour : null,
      createdAt: row.queuedAt,
      outboxRow: row,
    });
    const isAwaited = ({ payload }) => !holds(received, payload.id);
    return withoutAuthors([...received, ...rows.filter(isAwaited).map(asMessage)], blockedIds);
  }, [received, rows, blockedIds, user, isPlus]);
}
