import { useEffect } from "react";

/** Loads an infinite query's pages for as long as more are `wanted`. True while any may yet come. */
export default function useMorePages(query, wanted) {
  const { isPending, isFetching, isError, hasNextPage, fetchNextPage, data } = query;
  const seeking = wanted && hasNextPage && !isError;

  useEffect(() => {
    if (seeking && !isFetching) fetchNextPage();
  }, [seeking, isFetching, fetchNextPage, data]);

  return isPending || seeking;
}
