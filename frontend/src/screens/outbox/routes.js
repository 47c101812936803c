export default [
  {
    name: "Unsent",
    path: "profile/unsent",
    load: () => import("./UnsentScreen"),
    needsAccount: true,
  },
];
