export default [
  { name: "Reviews", path: "campsites/:campsiteId/reviews" },
  {
    name: "ReviewEditor",
    path: "campsites/:campsiteId/review",
    needsAccount: true,
  },
  {
    name: "ReplyEditor",
    path: "campsites/:campsiteId/reviews/:reviewId/reply",
    needsAccount: true,
  },
];
