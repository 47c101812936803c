import { and, eq, sql } from "drizzle-orm";

import { campsites } from "../../models/campsites.js";
import { photos } from "../../models/posts.js";
import { visibleTo } from "../posts/visibility.js";

// Not even its author sees a hidden photo as the cover, where it could not be labelled.
const isCandidate = and(eq(photos.campsiteId, campsites.id), visibleTo(null, photos));
// Clients choose ids, so a later upload may have that of a cover which was deleted.
const isChosenCover = sql`${photos.id} = (${campsites.edited} #>> '{coverPhotoId,value}')::uuid
  and ${photos.createdAt} <= (${campsites.edited} #>> '{coverPhotoId,at}')::timestamptz`;

/** For a select from campsites: the photo that the owner chose, or else the first one posted. */
export function coverIdFor(reader) {
  const first = (condition) => sql`(
    select ${photos.id} from ${photos}
    where ${and(isCandidate, visibleTo(reader, photos), condition)}
    order by ${photos.createdAt} limit 1
  )`;
  return sql`coalesce(${first(isChosenCover)}, ${first()})`;
}
