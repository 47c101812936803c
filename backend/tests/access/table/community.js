import {
  A_REVIEW,
  A_SUGGESTION,
  addEvidence,
  addPhoto,
  addReply,
  addReview,
  addSuggestion,
  claimOf,
  itemsAt,
  makeOwner,
  photoForm,
  plainImage,
} from "../../support/community.js";
import { anyone, authorOnly, moderatorOnly, signedIn } from "../statuses.js";

const OWNER_OR_MODERATOR = [401, 403, 200, 200];

/** A request about the record that `make` resolves to. */
const about = (make, body) => async (scene) => ({ params: await make(scene), body });

const theSite = ({ site }) => site;
const someone = ({ server }) => server.addPerson();
const ownReview = ({ author, site }) => addReview(author, site);
const ownPhoto = ({ author, site }) => addPhoto(author, site);
const ownSuggestion = ({ author }) => addSuggestion(author);
const ownEvidence = async ({ author }) => ({ ...(await addEvidence(author)), size: "full" });

async function ownSite({ server, author, site }) {
  await makeOwner(server, author, site);
  return { id: site.id, userId: author.id };
}

const reviewOfOwnSite = async (scene) => addReview(await someone(scene), await ownSite(scene));
const ownReply = async (scene) => addReply(scene.author, await reviewOfOwnSite(scene));

async function ownEdit(scene) {
  const path = `/campsites/${(await ownSite(scene)).id}`;
  await scene.author.patch(path, { dogs: true });
  return (await itemsAt(scene.author, `${path}/edits`))[0];
}

const anUpload = async ({ site }) => ({
  body: photoForm({ campsiteId: site.id }, [await plainImage().jpeg().toBuffer()]),
});

const aCorrection = ({ site }) => ({
  body: { campsiteId: site.id, field: "dogs", proposed: true },
});
const ownClaim = async ({ author, site }) => ({ body: await claimOf(author, site) });

const reportOfOwnReview = async (scene) => ({
  body: { targetType: "review", targetId: (await ownReview(scene)).id, reason: "spam" },
});

export default {
  "GET /campsites/:id/reviews": [anyone(), about(theSite)],
  "POST /campsites/:id/reviews": [signedIn(201), about(theSite, A_REVIEW)],
  "PATCH /reviews/:id": [authorOnly(), about(ownReview, { rating: 2 })],
  "DELETE /reviews/:id": [authorOnly(204), about(ownReview)],
  "POST /reviews/:id/reply": [authorOnly(201), about(reviewOfOwnSite, { text: "Thanks" })],
  "PATCH /replies/:id": [authorOnly(), about(ownReply, { text: "Thanks" })],
  "DELETE /replies/:id": [authorOnly(204), about(ownReply)],

  "POST /photos": [signedIn(201), anUpload],
  "GET /photos/:id/:size.jpg": [[404, 404, 200, 200], about(ownEvidence)],
  "GET /campsites/:id/photos": [anyone(), about(theSite)],
  "DELETE /photos/:id": [authorOnly(204), about(ownPhoto)],

  "POST /suggestions": [signedIn(201), () => ({ body: A_SUGGESTION })],
  "POST /corrections": [signedIn(201), aCorrection],
  "POST /claims": [authorOnly(201, 400), ownClaim],
  "POST /reports": [[401, 201, 403, 201], reportOfOwnReview],

  "PATCH /campsites/:id": [OWNER_OR_MODERATOR, about(ownSite, { name: "Ours" })],
  "GET /campsites/:id/edits": [OWNER_OR_MODERATOR, about(ownSite)],
  "GET /campsites/:id/owners": [moderatorOnly(), about(ownSite)],
  "DELETE /campsites/:id/owners/:userId": [moderatorOnly(204), about(ownSite)],

  "GET /moderation": [moderatorOnly()],
  "GET /moderation/:queue": [moderatorOnly(), () => ({ params: { queue: "claims" } })],
  "POST /moderation/:queue/:id": [
    moderatorOnly(),
    about(async (scene) => ({ queue: "suggestions", ...(await ownSuggestion(scene)) }), {
      action: "approve",
    }),
  ],
  "GET /audit-log": [moderatorOnly()],
  "POST /audit-log/:id/undo": [moderatorOnly(204), about(ownEdit)],
  "GET /suspensions": [moderatorOnly()],
  "PUT /suspensions/:id": [moderatorOnly(204), about(someone)],
  "DELETE /suspensions/:id": [moderatorOnly(204), about(someone)],

  "GET /me/reviews": [signedIn()],
  "GET /me/photos": [signedIn()],
  "GET /me/suggestions": [signedIn()],
  "GET /me/corrections": [signedIn()],
  "GET /me/claims": [signedIn()],
  "GET /me/campsites": [signedIn()],
  "GET /me/blocks": [signedIn()],
  "PUT /me/blocks/:id": [signedIn(204), about(someone)],
  "DELETE /me/blocks/:id": [signedIn(204), about(someone)],
  "GET /me/notifications": [signedIn()],
  "GET /me/notifications/unread": [signedIn()],
  "POST /me/notifications/read": [signedIn(), () => ({ body: { until: new Date().toJSON() } })],
};
