export default [
  { name: "Report", path: "report/:targetType/:targetId", load: () => import("./ReportScreen") },
  { name: "BlockedUsers", path: "blocked", load: () => import("./BlockedUsersScreen") },
].map((route) => ({ ...route, needsAccount: true }));
