import { QueryClient } from "@tanstack/react-query";

import { onAccountChange } from "./account/accountStore";

// By default a call pauses while offline and is retried, which would hold back the retry control.
const FAIL_AT_ONCE = { networkMode: "always", retry: false };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...FAIL_AT_ONCE, staleTime: 30_000, refetchOnReconnect: true },
    mutations: FAIL_AT_ONCE,
  },
});

onAccountChange((user, previousUser) => {
  // What a guest saw is public, so it stays on screen while it is fetched again.
  if (previousUser) {
    queryClient.getMutationCache().clear();
    for (const query of queryClient.getQueryCache().getAll()) query.reset();
  }
  // Waits for the next render, which removes the screens and filters that needed the account.
  setTimeout(() => queryClient.invalidateQueries());
});
