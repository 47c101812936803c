/** Rows for a `MenuSection`, one for each legal document. */
export const DOCUMENTS = [
  { icon: "file-lines", title: "legal.terms.title", screen: "Terms" },
  { icon: "handshake", title: "legal.rules.title", screen: "CommunityRules" },
  { icon: "user-shield", title: "legal.privacy.title", screen: "Privacy" },
];
