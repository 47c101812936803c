/** The made-up people whom the sign-in screen offers in development. */
export const TEST_ACCOUNTS = {
  free: { displayName: "Robin Alder", label: "Free camper", icon: "campground" },
  plus: { displayName: "Sam Juniper", label: "Plus camper", icon: "crown", plan: "yearly" },
  owner: { displayName: "Maren Birch", label: "Campsite owner", icon: "key" },
  moderator: {
    displayName: "Alex Rowan",
    label: "Moderator",
    icon: "shield-halved",
    moderator: true,
  },
};
