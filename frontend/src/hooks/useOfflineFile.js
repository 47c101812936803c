import { useQuery } from "@tanstack/react-query";

import { useKept } from "./useOfflineCopy";

/** Whether the offline store has the file `name`, and the `content` that `read(files)` makes of it. */
export default function useOfflineFile(name, read) {
  const files = useKept((copy) => copy.fileNames.has(name) && copy.files);
  const { data, isError } = useQuery({
    queryKey: ["offline", "file", name],
    queryFn: () => read(files),
    enabled: Boolean(files),
    staleTime: Infinity,
    gcTime: 10_000,
  });
  return files && !isError ? { isKept: true, content: data } : { isKept: false };
}
