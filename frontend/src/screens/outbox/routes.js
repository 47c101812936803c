export default [
  {
    name: "Unsent",
    path: "profile/unsent",
    needsAccount: true,
  },
];
