import along from "./along.json" with { type: "json" };
import answers from "./answers.json" with { type: "json" };
import campsite from "./campsite.json" with { type: "json" };
import chat from "./chat.json" with { type: "json" };
import claim from "./claim.json" with { type: "json" };
import compare from "./compare.json" with { type: "json" };
import contributions from "./contributions.json" with { type: "json" };
import correct from "./correct.json" with { type: "json" };
import errors from "./errors.json" with { type: "json" };
import explore from "./explore.json" with { type: "json" };
import favourites from "./favourites.json" with { type: "json" };
import filters from "./filters.json" with { type: "json" };
import gpx from "./gpx.json" with { type: "json" };
import help from "./help.json" with { type: "json" };
import inbox from "./inbox.json" with { type: "json" };
import legal from "./legal.json" with { type: "json" };
import mail from "./mail.json" with { type: "json" };
import map from "./map.json" with { type: "json" };
import moderation from "./moderation.json" with { type: "json" };
import notifications from "./notifications.json" with { type: "json" };
import offline from "./offline.json" with { type: "json" };
import onboarding from "./onboarding.json" with { type: "json" };
import outbox from "./outbox.json" with { type: "json" };
import owner from "./owner.json" with { type: "json" };
import permissions from "./permissions.json" with { type: "json" };
import photos from "./photos.json" with { type: "json" };
import plus from "./plus.json" with { type: "json" };
import profile from "./profile.json" with { type: "json" };
import push from "./push.json" with { type: "json" };
import report from "./report.json" with { type: "json" };
import reviews from "./reviews.json" with { type: "json" };
import route from "./route.json" with { type: "json" };
import rules from "./rules.json" with { type: "json" };
import settings from "./settings.json" with { type: "json" };
import signIn from "./signIn.json" with { type: "json" };
import suggest from "./suggest.json" with { type: "json" };
import tabs from "./tabs.json" with { type: "json" };
import translation from "./translation.json" with { type: "json" };
import ui from "./ui.json" with { type: "json" };
import validation from "./validation.json" with { type: "json" };
import vehicle from "./vehicle.json" with { type: "json" };

export default {
  along,
  answers,
  campsite,
  chat,
  claim,
  compare,
  contributions,
  correct,
  errors,
  explore,
  favourites,
  filters,
  gpx,
  help,
  inbox,
  legal,
  mail,
  map,
  moderation,
  notifications,
  offline,
  onboarding,
  outbox,
  owner,
  permissions,
  photos,
  plus,
  profile,
  push,
  report,
  reviews,
  route,
  rules,
  settings,
  signIn,
  suggest,
  tabs,
  translation,
  ui,
  validation,
  vehicle,
};
