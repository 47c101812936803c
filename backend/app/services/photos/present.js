import { isNotNull } from "drizzle-orm";

import { API_PREFIX } from "../../core/apiPrefix.js";
import { photos } from "../../models/posts.js";
import { presentPost } from "../posts/visibility.js";

/** The other photos are the evidence of claims. */
export const isCampsitePhoto = isNotNull(photos.campsiteId);

/** Paths, since phones and browsers may reach one server under different names. */
export const photoLinks = (id) => ({
  id,
  url: `${API_PREFIX}/photos/${id}/full.jpg`,
  thumbnailUrl: `${API_PREFIX}/photos/${id}/thumbnail.jpg`,
});

export const presentPhoto = (row) => ({ ...presentPost(row), ...photoLinks(row.id) });
