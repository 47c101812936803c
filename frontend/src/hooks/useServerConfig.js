import { useQuery } from "@tanstack/react-query";

import { settings } from "../database/settings";
import { api } from "../services/api/client";

const KEY = "serverConfig";
const HOUR_MS = 3_600_000;

async function fetchOrRecall() {
  try {
    const config = await api.get("/config");
    await settings.set(KEY, config).catch(() => {});
    return config;
  } catch (error) {
    const kept = await settings.get(KEY);
    if (!kept) throw error;
    return kept;
  }
}

/** How the server is set up, as last heard. Undefined until it has been heard once. */
export default function useServerConfig() {
  return useQuery({
    queryKey: [KEY],
    queryFn: fetchOrRecall,
    staleTime: HOUR_MS,
    refetchOnReconnect: "always",
  }).data;
}
