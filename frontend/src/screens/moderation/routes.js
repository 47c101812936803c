export default [
  { name: "Report", path: "report/:targetType/:targetId" },
  { name: "BlockedUsers", path: "blocked" },
  { name: "Queue", path: "moderation/:queue?" },
  {
    name: "QueuePhoto",
    path: "moderation/photos/:photoId",
  },
  { name: "AuditLog", path: "audit-log" },
  { name: "SuspendedUsers", path: "suspended" },
].map((route) => ({ ...route, needsAccount: true }));
