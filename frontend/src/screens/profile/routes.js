const FOR_ACCOUNTS = [
  { name: "DisplayName", path: "profile/name", load: () => import("./DisplayNameScreen") },
  { name: "Inbox", path: "profile/inbox", load: () => import("./InboxScreen") },
  {
    name: "Contributions",
    path: "profile/contributions/:list?",
    load: () => import("./ContributionsScreen"),
  },
  {
    name: "Notifications",
    path: "settings/notifications",
    load: () => import("./NotificationsScreen"),
  },
  { name: "DeleteAccount", path: "delete-account", load: () => import("./DeleteAccountScreen") },
];

export default [
  { name: "Settings", path: "settings", load: () => import("./SettingsScreen") },
  ...FOR_ACCOUNTS.map((route) => ({ ...route, needsAccount: true })),
];
