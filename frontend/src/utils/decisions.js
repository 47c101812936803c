// A decision is the server's `action`, its button's `label`, the `effect` that is spelt out before
// it is made, and the audit log's name for it once `done`. With `takesNote` the author can be told why.

const KEEP = {
  action: "reject",
  label: "moderation.keepContent",
  effect: "moderation.keepEffect",
  done: "reports_dismissed",
};

const HIDE = {
  action: "hide",
  label: "moderation.hideContent",
  effect: "moderation.hideEffect",
  done: "content_hidden",
  takesNote: true,
  danger: true,
};

const DISMISS = { ...KEEP, label: "moderation.dismiss", effect: "moderation.dismissEffect" };

const SUSPEND = {
  ...HIDE,
  label: "moderation.suspend",
  effect: "moderation.suspendEffect",
  done: "user_suspended",
};

const rejectOr = (kind, approval) => [
  {
    action: "reject",
    label: "moderation.reject",
    done: `${kind}_rejected`,
    takesNote: true,
    danger: true,
  },
  { action: "approve", takesNote: true, ...approval },
];

function applying({ changes }) {
  if (changes.length === 0) return { label: "moderation.markDone", effect: "moderation.noChange" };
  if (changes[0].field !== "status") return { label: "moderation.apply" };
  return { label: "moderation.hideCampsite", effect: "moderation.hideCampsiteEffect" };
}

/** By queue, the two ways in which one of its items can be decided. */
export const DECISIONS = {
  reports: ({ targetType }) => (targetType === "user" ? [SUSPEND, DISMISS] : [HIDE, KEEP]),

  suggestions: () =>
    rejectOr("suggestion", { label: "moderation.addCampsite", done: "suggestion_approved" }),

  corrections: (correction) =>
    rejectOr("correction", { ...applying(correction), done: "correction_applied" }),

  claims: () =>
    rejectOr("claim", {
      label: "moderation.makeOwner",
      effect: "moderation.ownerEffect",
      done: "claim_approved",
    }),
};
