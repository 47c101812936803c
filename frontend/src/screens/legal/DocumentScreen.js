import { useTranslation } from "react-i18next";

import ContactCard from "../../components/help/ContactCard";
import SectionedArticle from "../../components/help/SectionedArticle";
import Page from "../../components/layout/Page";
import MenuSection from "../../components/profile/MenuSection";
import { DOCUMENTS } from "./documents";

const SECTIONS = {
  Terms: "legal.terms.sections",
  CommunityRules: "legal.rules.sections",
  Privacy: "legal.privacy.sections",
};

export default function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const shown = DOCUMENTS.find(({ screen }) => screen === route.name);
  return (
    <Page title={t(shown.title)}>
      <SectionedArticle sections={SECTIONS[route.name]} />
      <ContactCard />
      <MenuSection rows={DOCUMENTS.filter((other) => other !== shown)} />
    </Page>
  );
}
