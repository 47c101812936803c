import { useMemo } from "react";

import { fetchBlocks } from "../services/api/safety";
import { itemsOf } from "../utils/pages";
import { useBlockRows } from "./useBlockedIds";
import usePagedQuery from "./usePagedQuery";

function withRow(people, row) {
  const others = people.filter(({ id }) => id !== row.payload.id);
  return row.kind === "block" ? [{ ...row.payload, row }, ...others] : others;
}

/** Newest first. Someone whose block is still unsent has its outbox `row`. */
export default function useBlockedPeople() {
  const query = usePagedQuery({ queryKey: ["blocks"], fetchPage: fetchBlocks });
  const rows = useBlockRows();
  const people = useMemo(() => rows.reduce(withRow, itemsOf(query.data)), [rows, query.data]);
  return { query, people };
}
