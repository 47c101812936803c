const loadDocument = () => import("./DocumentScreen");

export default [
  { name: "Terms", path: "terms", load: loadDocument },
  { name: "CommunityRules", path: "community-rules", load: loadDocument },
  { name: "Privacy", path: "privacy", load: loadDocument },
  { name: "About", path: "about", load: () => import("./AboutScreen") },
];
