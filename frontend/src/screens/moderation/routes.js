export default [
  { name: "Report", path: "report/:targetType/:targetId", load: () => import("./ReportScreen") },
  { name: "BlockedUsers", path: "blocked", load: () => import("./BlockedUsersScreen") },
  { name: "Queue", path: "moderation/:queue?", load: () => import("./QueueScreen") },
  {
    name: "QueuePhoto",
    path: "moderation/photos/:photoId",
    load: () => import("./QueuePhotoScreen"),
  },
  { name: "AuditLog", path: "audit-log", load: () => import("./AuditLogScreen") },
  { name: "SuspendedUsers", path: "suspended", load: () => import("./SuspendedUsersScreen") },
].map((route) => ({ ...route, needsAccount: true }));
