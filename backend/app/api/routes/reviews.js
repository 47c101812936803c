import { idParams, pageQuery } from "@campfern/common/schemas/fields";
import { newReply, newReview, replyChanges, reviewChanges } from "@campfern/common/schemas/posts";

import { listOwnPosts } from "../../services/posts/reading.js";
import { listReviews } from "../../services/reviews/reading.js";
import {
  createReply,
  createReview,
  editReply,
  editReview,
  withdraw,
} from "../../services/reviews/writing.js";
import { noContent } from "../noContent.js";

export default async function reviewRoutes(api, { ctx }) {
  api.get("/campsites/:id/reviews", {
    config: { access: "anyone" },
    schema: { summary: "A campsite's reviews", params: idParams, querystring: pageQuery },
    handler: ({ user, params, query }) => listReviews(ctx, user, params.id, query),
  });

  api.post("/campsites/:id/reviews", {
    config: { access: "poster", creates: true },
    schema: { summary: "Review a campsite", params: idParams, body: newReview },
    handler: ({ user, params, body }) => createReview(ctx, user, params.id, body),
  });

  api.patch("/reviews/:id", {
    config: { access: "poster" },
    schema: { summary: "Edit one's review", params: idParams, body: reviewChanges },
    handler: ({ user, params, body }) => editReview(ctx, user, params.id, body),
  });

  api.delete("/reviews/:id", {
    config: { access: "signedIn" },
    schema: { summary: "Delete one's review", params: idParams },
    handler: noContent(({ user, params }) => withdraw(ctx, user, "review", params.id)),
  });

  api.get("/me/reviews", {
    config: { access: "signedIn" },
    schema: { summary: "One's own reviews", querystring: pageQuery },
    handler: ({ user, query }) => listOwnPosts(ctx, user, "review", query),
  });

  api.post("/reviews/:id/reply", {
    config: { access: "poster", creates: true },
    schema: { summary: "Reply as the owner", params: idParams, body: newReply },
    handler: ({ user, params, body }) => createReply(ctx, user, params.id, body),
  });

  api.patch("/replies/:id", {
    config: { access: "poster" },
    schema: { summary: "Edit one's reply", params: idParams, body: replyChanges },
    handler: ({ user, params, body }) => editReply(ctx, user, params.id, body),
  });

  api.delete("/replies/:id", {
    config: { access: "signedIn" },
    schema: { summary: "Delete one's reply", params: idParams },
    handler: noContent(({ user, params }) => withdraw(ctx, user, "reply", params.id)),
  });
}
