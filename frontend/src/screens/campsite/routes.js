export default [
  { name: "Campsite", path: "campsites/:id", load: () => import("./CampsiteScreen") },
  {
    name: "Answers",
    path: "campsites/:campsiteId/answers",
    load: () => import("./AnswersScreen"),
    needsAccount: true,
  },
  { name: "Compare", path: "compare", load: () => import("./CompareScreen") },
];
