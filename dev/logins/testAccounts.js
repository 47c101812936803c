/** The made-up people whom the sign-in screen offers in development. */
export const TEST_ACCOUNTS = {
  free: { displayName: "Robin Alder", label: "Free camper", icon: "campground" },
  plus: { displayName: "Sam Juniper", label: "Plus camper", icon: "crown", plan: "yearly" },
};
