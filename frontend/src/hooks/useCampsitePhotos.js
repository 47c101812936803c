import { useMemo } from "react";

import { fetchPhotos } from "../services/api/photos";
import { itemsOf } from "../utils/pages";
import usePagedQuery from "./usePagedQuery";
import usePendingPosts from "./usePendingPosts";

/** `query` holds the server's photos. `photos` has the unsent ones too, each with its outbox `row`. */
export default function useCampsitePhotos(campsiteId) {
  const query = usePagedQuery({
    queryKey: ["photos", campsiteId],
    fetchPage: (page) => fetchPhotos(campsiteId, page),
  });
  const shown = usePendingPosts("photos", campsiteId, query.data);
  const photos = useMemo(() => itemsOf(shown), [shown]);
  return { query, photos, total: shown.pages[0].total };
}
