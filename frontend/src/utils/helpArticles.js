const ARTICLES = [
  { id: "finding", topic: "finding", icon: "magnifying-glass" },
  { id: "facts", topic: "finding", icon: "circle-check" },
  { id: "favourites", topic: "finding", icon: "heart" },
  { id: "suggesting", topic: "finding", icon: "location-dot" },
  { id: "routes", topic: "travelling", icon: "caravan" },
  { id: "along", topic: "travelling", icon: "route" },
  { id: "offline", topic: "travelling", icon: "cloud-arrow-down" },
  { id: "plus", topic: "travelling", icon: "crown" },
  { id: "reviews", topic: "community", icon: "star" },
  { id: "chat", topic: "community", icon: "comments" },
  { id: "safety", topic: "community", icon: "flag" },
  { id: "account", topic: "community", icon: "user" },
];

export const HELP_TOPICS = [...new Set(ARTICLES.map(({ topic }) => topic))];

export const helpArticles = (t) =>
  ARTICLES.map((article) => ({
    ...article,
    title: t(`help.articles.${article.id}.title`),
    body: t(`help.articles.${article.id}.body`),
  }));
