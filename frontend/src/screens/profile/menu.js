import { useWaitingCount } from "../../hooks/useQueueCounts";
import useUnreadCount from "../../hooks/useUnreadCount";
import useUnsentRows from "../../hooks/useUnsentRows";

export const signedIn = ({ user }) => user !== null;
const moderators = ({ user }) => user?.role === "moderator";
// A moderator who owns a campsite keeps their role.
const mayOwn = (viewer) => viewer.user?.role === "owner" || moderators(viewer);

export const HELP_ROW = { icon: "circle-question", title: "help.title", screen: "Help" };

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
    ],
  },
  {
    title: "moderation.title",
    rows: [
      {
        icon: "shield-halved",
        title: "moderation.queue",
        screen: "Queue",
        useBadge: useWaitingCount,
      },
      { icon: "clock-rotate-left", title: "moderation.auditLog", screen: "AuditLog" },
      { icon: "ban", title: "moderation.suspendedUsers", screen: "SuspendedUsers" },
    ].map((row) => ({ ...row, shownTo: moderators })),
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
      HELP_ROW,
    ],
  },
];
