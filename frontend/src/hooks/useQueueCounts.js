import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { fetchQueueCounts } from "../services/api/moderation";

export const COUNTS_KEY = ["moderation", "counts"];

/** How many items wait in each queue, once known. They are asked for again on coming back. */
export default function useQueueCounts() {
  const enabled = useIsFocused();
  return useQuery({ queryKey: COUNTS_KEY, queryFn: fetchQueueCounts, enabled }).data;
}

export const useWaitingCount = () =>
  Object.values(useQueueCounts() ?? {}).reduce((sum, count) => sum + count, 0);
