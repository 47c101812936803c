import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchNotificationPrefs, patchNotificationPrefs } from "../services/api/notifications";
import useAccount from "./useAccount";

/** A change shows in `prefs` at once, and is taken back with a `failure` if it cannot be saved. */
export default function useNotificationPrefs() {
  const queryClient = useQueryClient();
  const queryKey = ["notificationPrefs", useAccount().user.id];
  const query = useQuery({ queryKey, queryFn: fetchNotificationPrefs });
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: patchNotificationPrefs,
    // One at a time, so that the last tap is also the last to arrive.
    scope: { id: "notificationPrefs" },
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, saved);
    },
  });
  const unsaved = isPending ? variables : {};

  return {
    query,
    prefs: { ...query.data, ...unsaved },
    change: (changes) => mutate({ ...unsaved, ...changes }),
    failure: error,
    retry: () => mutate(variables),
  };
}
