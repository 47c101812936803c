export default [
  { name: "Terms", path: "terms" },
  { name: "CommunityRules", path: "community-rules" },
  { name: "Privacy", path: "privacy" },
  { name: "About", path: "about" },
];
