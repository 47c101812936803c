import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { photoFiles } from "../database/photoFiles";
import { api } from "../services/api/client";
import { serverLink } from "../services/api/serverLink";
import useAccount from "./useAccount";

function useBlobSource(name, queryFn) {
  const query = { queryKey: ["image", name], queryFn, staleTime: Infinity, gcTime: 10_000 };
  const { data: blob, isPending } = useQuery(query);
  const uri = useMemo(() => blob && URL.createObjectURL(blob), [blob]);
  useEffect(() => () => URL.revokeObjectURL(uri), [uri]);
  return { source: uri && { uri }, failed: !blob && !isPending };
}

export function useKeptSource(id) {
  const { user } = useAccount();
  return useBlobSource(id, () => photoFiles.read(user.id, id));
}

// A browser sends no headers for an image.
export const usePrivateSource = (path) =>
  useBlobSource(path, ({ signal }) =>
    api.get(serverLink(path), { responseType: "blob", timeout: 0, signal }),
  );
