export default [
  { name: "Campsite", path: "campsites/:id" },
  {
    name: "Answers",
    path: "campsites/:campsiteId/answers",
    needsAccount: true,
  },
  { name: "Compare", path: "compare" },
];
