import { useMemo } from "react";

import { fetchContributions } from "../services/api/contributions";
import { CONTRIBUTION_LISTS, withUnsent } from "../utils/contributions";
import { itemsOf } from "../utils/pages";
import useOutboxRows from "./useOutboxRows";
import usePagedQuery from "./usePagedQuery";

/** One list of the user's contributions, newest first, with what still waits in the outbox. */
export default function useContributions(list) {
  const query = usePagedQuery({
    queryKey: ["contributions", list],
    fetchPage: (page) => fetchContributions(list, page),
    // People come here to see whether a moderator has decided.
    staleTime: 0,
  });
  const rows = useOutboxRows(({ kind }) => CONTRIBUTION_LISTS[list].kinds.includes(kind));
  const items = useMemo(() => rows.reduce(withUnsent, itemsOf(query.data)), [rows, query.data]);
  return { query, items };
}
