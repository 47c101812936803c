import useUnreadCount from "../../hooks/useUnreadCount";
import useUnsentRows from "../../hooks/useUnsentRows";

export const signedIn = ({ user }) => user !== null;
const moderators = ({ user }) => user?.role === "moderator";
// A moderator who owns a campsite keeps their role.
const mayOwn = (viewer) => viewer.user?.role === "owner" || moderators(viewer);

const useUnsentCount = () => useUnsentRows().length;

/** The props of each `MenuSection` on the Profile tab. */
export const PROFILE_MENU = [
  {
    rows: [
      {
        icon: "inbox",
        title: "inbox.title",
        screen: "Inbox",
        useBadge: useUnreadCount,
        shownTo: signedIn,
      },
      {
        icon: "seedling",
        title: "contributions.title",
        screen: "Contributions",
        shownTo: signedIn,
      },
      {
        icon: "clock",
        title: "outbox.title",
        screen: "Unsent",
        useBadge: useUnsentCount,
        shownTo: ({ hasUnsent }) => hasUnsent,
      },
      { icon: "shield-halved", title: "profile.queue", screen: "Queue", shownTo: moderators },
    ],
  },
  {
    rows: [
      { icon: "campground", title: "owner.myCampsites", screen: "MyCampsites", shownTo: mayOwn },
      { icon: "location-dot", title: "suggest.title", screen: "Suggest" },
    ],
  },
  {
    rows: [
      { icon: "crown", title: "profile.plus", screen: "Paywall" },
      { icon: "gear", title: "settings.title", screen: "Settings" },
    ],
  },
];
