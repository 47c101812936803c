import { useTranslation } from "react-i18next";

import ArticleRows from "../../components/help/ArticleRows";
import ContactCard from "../../components/help/ContactCard";
import Page from "../../components/layout/Page";
import Article from "../../components/ui/Article";
import Section from "../../components/ui/Section";
import { helpArticles } from "../../utils/helpArticles";
import NotFoundScreen from "../NotFoundScreen";

export default function HelpArticleScreen({ route }) {
  const { t } = useTranslation();
  const articles = helpArticles(t);
  const article = articles.find(({ id }) => id === route.params.id);
  if (!article) return <NotFoundScreen />;

  const related = articles.filter((other) => other.topic === article.topic && other !== article);
  return (
    // A related article takes this one's place, and must start at its top.
    <Page key={article.id} title={article.title}>
      <Article markdown={article.body} />
      <Section title={t("help.more")}>
        <ArticleRows articles={related} />
      </Section>
      <ContactCard />
    </Page>
  );
}
