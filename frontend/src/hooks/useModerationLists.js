import { useQuery } from "@tanstack/react-query";

import { fetchAuditLog, fetchOwners, fetchSuspensions } from "../services/api/moderation";
import usePagedQuery from "./usePagedQuery";

// Other moderators change these too, so each is fetched whenever it is opened.
const listOf = (...key) => ({ queryKey: ["moderation", ...key], staleTime: 0 });

export const useAuditLog = () => usePagedQuery({ ...listOf("log"), fetchPage: fetchAuditLog });

export const useSuspensions = () =>
  usePagedQuery({ ...listOf("suspensions"), fetchPage: fetchSuspensions });

export const useOwners = (site) =>
  useQuery({ ...listOf("owners", site.id), queryFn: ({ signal }) => fetchOwners(site, signal) });
