import { useTranslation } from "react-i18next";

import Article from "../ui/Article";

/** `sections` is the key of a group of Markdown texts, which read as one article. */
export default function SectionedArticle({ sections }) {
  const { t } = useTranslation();
  return <Article markdown={Object.values(t(sections, { returnObjects: true })).join("\n\n")} />;
}
