export default [
  { name: "Help", path: "help" },
  { name: "HelpArticle", path: "help/:id" },
];
