import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useDialogs } from "../context/DialogContext";
import { comparisonStore, removeFromComparison } from "../services/comparison";
import { campsiteName } from "../utils/campsiteName";
import { campsiteQuery, isUnlisted, useSavedFallback } from "./useCampsite";

/** The `chosen` campsites as far as the device knows them, and one `query` for all their facts. */
export default function useComparison() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const queryClient = useQueryClient();
  const { sites } = useStore(comparisonStore);
  const orSaved = useSavedFallback();
  const asked = useQueries({ queries: sites.map(({ id }) => campsiteQuery(queryClient, id)) });
  const queries = asked.map((query, index) => orSaved(query, sites[index].id));

  const unlisted = sites[queries.findIndex(isUnlisted)];
  useEffect(() => {
    if (!unlisted) return;
    removeFromComparison(unlisted.id);
    toast(t("compare.unlisted", { name: campsiteName(t, unlisted) }));
  }, [unlisted, t, toast]);

  const missing = queries.filter(({ data }) => !data);
  const failed = missing.find(({ isError }) => isError);
  return {
    chosen: sites.map((site, index) => queries[index].data ?? site),
    query: {
      data: missing.length === 0 ? queries.map(({ data }) => data) : undefined,
      isError: Boolean(failed),
      error: failed?.error,
      refetch: () => missing.forEach(({ refetch }) => refetch()),
    },
  };
}
