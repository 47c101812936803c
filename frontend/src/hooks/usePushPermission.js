import { useQuery } from "@tanstack/react-query";

import { loadPush } from "../services/push/loadPush";

/** The system's `permission`, which is read again when the user comes back from its settings. */
export default function usePushPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ["pushPermission"],
    queryFn: async () => (await loadPush()).readPermission(),
    enabled: Boolean(loadPush),
    staleTime: 0,
  });

  async function ask() {
    await (await loadPush()).askForPermission();
    await refetch();
  }

  return { canReceive: Boolean(loadPush), permission, ask };
}
