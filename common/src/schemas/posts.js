import * as z from "zod";

import { PHOTO_LIMITS, RATINGS, REPLY_LENGTH, REVIEW_LENGTH } from "../community.js";
import { id, newRecord, prose } from "./fields.js";

export const newReview = newRecord({
  rating: z.literal(RATINGS, "rules.rating"),
  text: prose({ ...REVIEW_LENGTH, error: "rules.reviewText" }),
});
export const reviewChanges = newReview.omit({ id: true }).partial();

// In a form, a photo is one that the device has kept until it is sent.
const keptPhotos = z
  .array(z.object({ id, width: z.number(), height: z.number() }))
  .max(PHOTO_LIMITS.perUpload, "rules.photoCount");
export const chosenPhotos = z.object({ photos: keptPhotos.min(1, "rules.photoCount") });
export const reviewWithPhotos = newReview.extend({ photos: keptPhotos });

export const newReply = newRecord({ text: prose({ ...REPLY_LENGTH, error: "rules.replyText" }) });
export const replyChanges = newReply.omit({ id: true });

/** The fields ahead of an upload's files. `id` comes once for each file, or not at all. */
export const photoUpload = z
  .object({
    id: z.array(id).max(PHOTO_LIMITS.perUpload),
    purpose: z.enum(["campsite", "evidence"]).default("campsite"),
    campsiteId: id.optional(),
  })
  .refine(({ purpose, campsiteId }) => purpose === "evidence" || campsiteId, {
    path: ["campsiteId"],
    error: "validation.required",
  });
