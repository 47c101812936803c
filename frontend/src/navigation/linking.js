import { createURL } from "expo-linking";

import { ROUTES } from "./routes";
import { TABS } from "./tabs";

const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }]));

export const linking = {
  prefixes: [createURL("/"), "campfern://", process.env.EXPO_PUBLIC_API_URL].filter(Boolean),
  config: {
    // Puts the tabs beneath whatever a link opens, so that its back button leads somewhere.
    initialRouteName: "Tabs",
    screens: { Tabs: { path: "", screens: pathsOf(TABS) }, ...pathsOf(ROUTES) },
  },
};
