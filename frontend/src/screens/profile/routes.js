const FOR_ACCOUNTS = [
  { name: "DisplayName", path: "profile/name" },
  { name: "Inbox", path: "profile/inbox" },
  {
    name: "Contributions",
    path: "profile/contributions/:list?",
  },
  {
    name: "Notifications",
    path: "settings/notifications",
  },
  { name: "DeleteAccount", path: "delete-account" },
];

export default [
  { name: "Settings", path: "settings" },
  ...FOR_ACCOUNTS.map((route) => ({ ...route, needsAccount: true })),
];
