import { memo } from "react";

import usePagedQuery from "../../hooks/usePagedQuery";
import { fetchCampsiteBatch } from "../../services/api/along";
import { isWholeCampsite } from "../../utils/collectionWrites";
import { siteOfPin } from "../../utils/map/markers";
import { itemsOf } from "../../utils/pages";
import ResultCard from "../explore/ResultCard";

/** What the pin knows shows at once. The rest comes in one call for all the ids in its `batch`. */
function AlongCard({ pin, batch }) {
  const { data } = usePagedQuery({
    queryKey: ["campsites", "list", "batch", batch],
    fetchPage: ({ signal }) => fetchCampsiteBatch(batch, signal),
    enabled: !isWholeCampsite(pin),
  });
  const whole = itemsOf(data).find(({ id }) => id === pin.id);
  return <ResultCard site={{ ...siteOfPin(pin), ...whole }} />;
}

export default memo(AlongCard);
