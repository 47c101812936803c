import campsite from "./campsite.json" with { type: "json" };
import compare from "./compare.json" with { type: "json" };
import errors from "./errors.json" with { type: "json" };
import explore from "./explore.json" with { type: "json" };
import filters from "./filters.json" with { type: "json" };
import legal from "./legal.json" with { type: "json" };
import mail from "./mail.json" with { type: "json" };
import map from "./map.json" with { type: "json" };
import onboarding from "./onboarding.json" with { type: "json" };
import profile from "./profile.json" with { type: "json" };
import rules from "./rules.json" with { type: "json" };
import signIn from "./signIn.json" with { type: "json" };
import tabs from "./tabs.json" with { type: "json" };
import ui from "./ui.json" with { type: "json" };
import validation from "./validation.json" with { type: "json" };

export default {
  campsite,
  compare,
  errors,
  explore,
  filters,
  legal,
  mail,
  map,
  onboarding,
  profile,
  rules,
  signIn,
  tabs,
  ui,
  validation,
};
