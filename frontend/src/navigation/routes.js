import campsite from "../screens/campsite/routes";
import legal from "../screens/legal/routes";
import outbox from "../screens/outbox/routes";
import profile from "../screens/profile/routes";
import signIn from "../screens/signIn/routes";

const notFound = { name: "NotFound", path: "*", load: () => import("../screens/NotFoundScreen") };

/**
 * Every screen that opens over the tabs, as `{ name, path, load }` and optionally `needsAccount`,
 * `presentation` and `parse` (for a link's parameters).
 */
export const ROUTES = [...campsite, ...signIn, ...profile, ...outbox, ...legal, notFound];
