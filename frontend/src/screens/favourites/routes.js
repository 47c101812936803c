export default [
  {
    name: "Collection",
    path: "collections/:id",
    needsAccount: true,
  },
];
