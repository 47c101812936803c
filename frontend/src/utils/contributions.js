import { KINDS } from "../services/outbox/kinds";

/** Each list of what a user has contributed, with the kinds of outbox row that write to it. */
export const CONTRIBUTION_LISTS = {
  suggestions: { icon: "location-dot", kinds: ["suggestCampsite"] },
  corrections: { icon: "pen", kinds: ["correctCampsite"] },
  claims: { icon: "key", kinds: ["claimCampsite"] },
  reviews: { icon: "star", kinds: ["saveReview", "deleteReview"], postType: "review" },
  photos: { icon: "camera", kinds: ["addPhoto", "deletePhoto"], postType: "photo" },
};

/** A list's `items` as they will be once the outbox `row` is sent. The one that it writes has `row`. */
export function withUnsent(items, row) {
  const { kind, payload, refusal, userId, queuedAt } = row;
  const listed = items.find(({ id }) => id === payload.id);
  if (KINDS[kind].deletes) return refusal ? items : items.filter((item) => item !== listed);
  if (!listed) return [{ ...payload, userId, createdAt: queuedAt, row }, ...items];
  return items.map((item) => (item === listed ? { ...item, ...payload, row } : item));
}

/** The campsite that a contribution is about. A suggestion's has no id until it is approved. */
export const siteOf = ({ campsite, campsiteId, name, row }) =>
  campsite ?? { id: campsiteId, name: name ?? row?.label };
