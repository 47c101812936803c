export default [
  {
    name: "Collection",
    path: "collections/:id",
    load: () => import("./CollectionScreen"),
    needsAccount: true,
  },
];
