export default [
  { name: "Campsite", path: "campsites/:id", load: () => import("./CampsiteScreen") },
  { name: "Compare", path: "compare", load: () => import("./CompareScreen") },
];
