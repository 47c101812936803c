import { queryClient } from "./queryClient";

const MODERATED = ["moderation", "campsites", "reviews", "photos"];

/** After a moderator's action, or on learning of another's. It does not wait for the answers. */
export function refreshModerated() {
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => MODERATED.includes(queryKey[0]) });
}
