export default [
  // It leads to `campsiteId`, or to the place at `lat` and `lon`, which may have a `name`.
  { name: "Route", path: "route" },
  { name: "SavedRoutes", path: "routes", needsAccount: true },
  { name: "SavedRoute", path: "routes/:id", needsAccount: true },
  { name: "Vehicle", path: "vehicle" },
];
