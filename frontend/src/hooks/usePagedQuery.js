import { useInfiniteQuery } from "@tanstack/react-query";

/** `fetchPage({ cursor, signal })` gives one `{ items, nextCursor }`. */
export default function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}
