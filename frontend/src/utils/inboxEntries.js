const POST_SCREENS = { review: "Reviews", reply: "Reviews", photo: "PhotoViewer" };

/** A campsite that has been hidden opens for nobody but moderators. */
const isOpen = (campsite) => campsite?.status === "active";

const theCampsite = ({ campsite }) => isOpen(campsite) && ["Campsite", { id: campsite.id }];

const thePost = ({ campsite, postType, photoId }) =>
  isOpen(campsite) && [
    POST_SCREENS[postType],
    { campsiteId: campsite.id, ...(photoId && { photoId }) },
  ];

const theRules = () => ["CommunityRules"];

function outcomes(kind, accepted, icon) {
  const itsList = ["Contributions", { list: `${kind}s` }];
  return {
    [`${kind}_${accepted}`]: {
      icon,
      tone: "success",
      opens: (entry) => theCampsite(entry) || itsList,
    },
    [`${kind}_rejected`]: { icon, tone: "neutral", opens: () => itsList },
  };
}

const ENTRY_TYPES = {
  reply: { icon: "reply", title: "push.reply" },
  mention: { icon: "at", title: "push.mention" },
  review_received: { icon: "star", opens: thePost },
  reply_received: { icon: "comment-dots", opens: thePost },
  ...outcomes("suggestion", "approved", "location-dot"),
  ...outcomes("correction", "applied", "pen"),
  ...outcomes("claim", "approved", "key"),
  content_hidden: { icon: "eye-slash", tone: "danger", opens: thePost },
  content_restored: { icon: "eye", tone: "success", opens: thePost },
  owner_removed: { icon: "key", tone: "danger", opens: theCampsite },
  owner_restored: { icon: "key", tone: "success", opens: theCampsite },
  user_suspended: { icon: "ban", tone: "danger", title: "rules.suspended", opens: theRules },
  user_unsuspended: { icon: "lock-open", tone: "success", opens: theRules },
};

// A newer server may write entries that this version of the app has no words for.
const UNKNOWN = { icon: "bell", title: "inbox.news" };

/**
 * An entry's `icon`, `tone` and `title` (a text key), and what it leads to, if anything: a chat
 * `message`, or a `screen` as `[name, params]`.
 */
export function describeEntry(entry) {
  const { type, postType, post } = entry;
  const { opens, ...look } = ENTRY_TYPES[type] ?? UNKNOWN;
  return {
    title: `inbox.entries.${type}`,
    ...look,
    screen: opens?.(entry) || null,
    message: postType === "message" && post ? { country: post.country, messageId: post.id } : null,
  };
}
