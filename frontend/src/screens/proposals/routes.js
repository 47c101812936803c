export default [
  // Its map opens on `lat`, `lon` and `zoom`, if they are given.
  { name: "Suggest", path: "suggest", load: () => import("./SuggestScreen") },
  {
    name: "ReportInfo",
    path: "campsites/:campsiteId/correct",
    load: () => import("./ReportInfoScreen"),
  },
  { name: "Claim", path: "campsites/:campsiteId/claim", load: () => import("./ClaimScreen") },
  {
    name: "OwnerEdit",
    path: "campsites/:campsiteId/edit",
    load: () => import("./OwnerEditScreen"),
  },
  { name: "EditLog", path: "campsites/:campsiteId/edits", load: () => import("./EditLogScreen") },
  { name: "MyCampsites", path: "profile/campsites", load: () => import("./MyCampsitesScreen") },
].map((route) => ({ ...route, needsAccount: true }));
