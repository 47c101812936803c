export default [
  { name: "Reviews", path: "campsites/:campsiteId/reviews", load: () => import("./ReviewsScreen") },
  {
    name: "ReviewEditor",
    path: "campsites/:campsiteId/review",
    load: () => import("./ReviewEditorScreen"),
    needsAccount: true,
  },
  {
    name: "ReplyEditor",
    path: "campsites/:campsiteId/reviews/:reviewId/reply",
    load: () => import("./ReplyEditorScreen"),
    needsAccount: true,
  },
];
