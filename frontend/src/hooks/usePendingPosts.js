import { useMemo } from "react";

import { KINDS } from "../services/outbox/kinds";
import { POST_WRITES, withoutAuthors } from "../utils/postWrites";
import useAccount from "./useAccount";
import useBlockedIds from "./useBlockedIds";
import useOutboxRows from "./useOutboxRows";

const NOT_LOADED = [{ items: [], total: 0 }];

/** The pages of a campsite's `list`, "reviews" or "photos", as they will be once all is sent. */
export default function usePendingPosts(list, campsiteId, data) {
  const { user } = useAccount();
  const blockedIds = useBlockedIds();
  const writes = POST_WRITES[list];
  const rows = useOutboxRows(
    ({ kind, payload }) => kind in writes && payload.campsiteId === campsiteId,
  );

  return useMemo(() => {
    function write(pages, row) {
      if (row.refusal && KINDS[row.kind].deletes) return pages;
      const byUser = { userId: row.userId, author: user, createdAt: row.queuedAt };
      return writes[row.kind](pages, { ...row.payload, ...byUser, row });
    }
    return { pages: rows.reduce(write, withoutAuthors(data?.pages ?? NOT_LOADED, blockedIds)) };
  }, [blockedIds, data, rows, user, writes]);
}
