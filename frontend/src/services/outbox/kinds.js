import answers from "./kinds/answers";
import chat from "./kinds/chat";
import favourites from "./kinds/favourites";
import moderation from "./kinds/moderation";
import proposals from "./kinds/proposals";
import reviews from "./kinds/reviews";
import routes from "./kinds/routes";

/**
 * Every kind of write that goes through the outbox, by name. A kind's name and payload are stored on
 * the device, so a later release must still be able to send them. Each has:
 *
 * - `title`, `icon`: how the list of unsent items shows it. The title is a text key.
 * - `send(payload, request)`: makes the call, handing `request` to the API client as its options.
 *   It must be safe to run twice.
 * - `invalidates(payload)`: the query keys that are out of date once it is sent.
 *
 * And optionally:
 *
 * - `deletes`: true if a 404 means that it is done.
 * - `onSent(answer, payload)`: puts the server's answer into the query cache.
 * - `editor(payload)`: the `[screen, params]` that edits a refused one, which also gets `refusedId`.
 */
export const KINDS = {
  ...answers,
  ...chat,
  ...favourites,
  ...moderation,
  ...proposals,
  ...reviews,
  ...routes,
};
