import { queryClient } from "../queryClient";

const nextCacheChange = () =>
  new Promise((resolve) => {
    const stopListening = queryClient.getQueryCache().subscribe(() => resolve(stopListening()));
  });

/** Resolves once the queries on screen under `queryKey` have been fetched anew, or have failed. */
export async function refreshQueries(queryKey) {
  // A first fetch that is still under way may have been answered before the write.
  queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
  // The next write's refresh cuts this one short, so wait for whichever fetch took over.
  while (queryClient.isFetching({ queryKey })) await nextCacheChange();
}
