import { useState } from "react";

import useMorePages from "./useMorePages";

/**
 * A list's `onEndReached`. The list calls it only once, so this keeps asking until there are more
 * `items`: a refresh may cancel the request, and a page may hold nothing new. After a failure it
 * waits for a retry, or it would hammer a server that is down.
 */
export default function useListEnd(query, items) {
  const [reachedAt, setReachedAt] = useState(null);
  if (reachedAt !== null && reachedAt !== items.length) setReachedAt(null);
  useMorePages(query, reachedAt === items.length);
  return () => setReachedAt(items.length);
}
