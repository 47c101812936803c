export default [
  { name: "Help", path: "help", load: () => import("./HelpScreen") },
  { name: "HelpArticle", path: "help/:id", load: () => import("./HelpArticleScreen") },
];
