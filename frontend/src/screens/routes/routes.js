export default [
  // It leads to `campsiteId`, or to the place at `lat` and `lon`, which may have a `name`.
  { name: "Route", path: "route", load: () => import("./RouteScreen") },
  { name: "SavedRoutes", path: "routes", needsAccount: true, load: () => import("./SavedRoutesScreen") },
  { name: "SavedRoute", path: "routes/:id", needsAccount: true, load: () => import("./SavedRouteScreen") },
  { name: "Vehicle", path: "vehicle", load: () => import("./VehicleScreen") },
];
