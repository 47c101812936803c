import { and, asc, desc, eq, sql } from "drizzle-orm";

import { campsites } from "../../models/campsites.js";
import { photos } from "../../models/posts.js";
import { visibleTo } from "../posts/visibility.js";

// Not even its author sees a hidden photo as the cover, where it could not be labelled.
const isCandidate = and(eq(photos.campsiteId, campsites.id), visibleTo(null, photos));
const isChosenCover = sql`${photos.id}::text = ${campsites.edited} #>> '{coverPhotoId,value}'`;

/** For a select from campsites: the photo that the owner chose, or else the first one posted. */
export const coverIdFor = (reader) => sql`(
  select ${photos.id} from ${photos}
  where ${and(isCandidate, visibleTo(reader, photos))}
  order by ${desc(isChosenCover)}, ${asc(photos.createdAt)} limit 1
)`;
