import HomeCountryRow from "../../components/profile/HomeCountryRow";
import LanguageRow from "../../components/profile/LanguageRow";
import SignOutRow from "../../components/profile/SignOutRow";

const signedIn = ({ user }) => user !== null;

/**
 * The Profile tab's sections. A row either opens a `screen`, with an `icon` and a `title`, or is a
 * `Row` component of its own. `shownTo` is given `{ user, isPlus }`. An empty section is left out.
 */
export const PROFILE_MENU = [
  { title: "profile.preferences", rows: [{ Row: LanguageRow }, { Row: HomeCountryRow }] },
  {
    title: "profile.about",
    rows: [{ icon: "file-lines", title: "legal.terms.title", screen: "Terms" }],
  },
  { title: "profile.account", rows: [{ Row: SignOutRow, shownTo: signedIn }] },
];
