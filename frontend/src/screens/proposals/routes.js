export default [
  // Its map opens on `lat`, `lon` and `zoom`, if they are given.
  { name: "Suggest", path: "suggest" },
  {
    name: "ReportInfo",
    path: "campsites/:campsiteId/correct",
  },
  { name: "Claim", path: "campsites/:campsiteId/claim" },
  {
    name: "OwnerEdit",
    path: "campsites/:campsiteId/edit",
  },
  { name: "EditLog", path: "campsites/:campsiteId/edits" },
  { name: "MyCampsites", path: "profile/campsites" },
].map((route) => ({ ...route, needsAccount: true }));
