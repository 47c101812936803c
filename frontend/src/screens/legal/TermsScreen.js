import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import Article from "../../components/ui/Article";

const SECTIONS = ["information", "conduct", "content", "data", "sources"];

export default function TermsScreen() {
  const { t } = useTranslation();
  const markdown = SECTIONS.map((section) => t(`legal.terms.sections.${section}`)).join("\n\n");
  return (
    <Page title={t("legal.terms.title")}>
      <Article markdown={markdown} />
    </Page>
  );
}
