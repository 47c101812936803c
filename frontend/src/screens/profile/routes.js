export default [
  {
    name: "DisplayName",
    path: "profile/name",
    load: () => import("./DisplayNameScreen"),
    needsAccount: true,
  },
];
