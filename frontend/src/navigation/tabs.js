import useUnreadCount from "../hooks/useUnreadCount";

/** A tab is a route with a `title` and an `icon`. A `useBadge` hook gives the count on its icon. */
export const TABS = [
  {
    name: "Explore",
    path: "",
    title: "tabs.explore",
    icon: "compass",
    load: () => require("../screens/explore/ExploreScreen"),
  },
  {
    name: "Favourites",
    path: "favourites",
    title: "favourites.title",
    icon: "heart",
  },
  {
    name: "Chat",
    path: "chat/:country?",
    title: "chat.title",
    icon: "comments",
  },
  {
    name: "Profile",
    path: "profile",
    title: "tabs.profile",
    icon: "user",
    useBadge: useUnreadCount,
  },
];
