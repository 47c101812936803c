import campsite from "../screens/campsite/routes";
import favourites from "../screens/favourites/routes";
import help from "../screens/help/routes";
import legal from "../screens/legal/routes";
import moderation from "../screens/moderation/routes";
import outbox from "../screens/outbox/routes";
import photos from "../screens/photos/routes";
import plus from "../screens/plus/routes";
import profile from "../screens/profile/routes";
import proposals from "../screens/proposals/routes";
import reviews from "../screens/reviews/routes";
import routes from "../screens/routes/routes";
import signIn from "../screens/signIn/routes";

const notFound = { name: "NotFound", path: "*" };

/**
 * Every screen that opens over the tabs, as `{ name, path }` and optionally `needsAccount`,
 * `presentation` and `parse` (for a link's parameters). Its file is listed in laterParts.js.
 */
export const ROUTES = [
  ...campsite,
  ...favourites,
  ...help,
  ...legal,
  ...moderation,
  ...outbox,
  ...photos,
  ...plus,
  ...profile,
  ...proposals,
  ...reviews,
  ...routes,
  ...signIn,
  notFound,
];
