import { foldText } from "@campfern/common/fold";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ArticleRows from "../../components/help/ArticleRows";
import ContactCard from "../../components/help/ContactCard";
import Page from "../../components/layout/Page";
import BlankState from "../../components/ui/BlankState";
import SearchField from "../../components/ui/SearchField";
import Section from "../../components/ui/Section";
import { HELP_TOPICS, helpArticles } from "../../utils/helpArticles";
import { searchArticles } from "../../utils/searchArticles";

const LONGEST_SEARCH = 100;

function Topics({ articles }) {
  const { t } = useTranslation();
  return HELP_TOPICS.map((topic) => (
    <Section key={topic} title={t(`help.topics.${topic}`)}>
      <ArticleRows articles={articles.filter((article) => article.topic === topic)} />
    </Section>
  ));
}

function Matches({ articles }) {
  const { t } = useTranslation();
  if (articles.length > 0) return <ArticleRows articles={articles} />;
  return (
    <BlankState
      role="status"
      icon="magnifying-glass"
      title={t("ui.noMatches")}
      text={t("ui.checkSpelling")}
    />
  );
}

export default function HelpScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const articles = helpArticles(t);
  const search = (
    <SearchField
      label={t("help.search")}
      value={typed}
      maxLength={LONGEST_SEARCH}
      onChangeText={setTyped}
    />
  );

  return (
    <Page title={t("help.title")} header={search}>
      {foldText(typed) ? (
        <Matches articles={searchArticles(articles, typed)} />
      ) : (
        <Topics articles={articles} />
      )}
      <ContactCard />
    </Page>
  );
}
