import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import FewQuestions from "../../components/answers/FewQuestions";
import QuestionCard from "../../components/answers/QuestionCard";
import Page from "../../components/layout/Page";
import CampsiteGate from "../../components/proposals/CampsiteGate";
import BlankState from "../../components/ui/BlankState";
import Button from "../../components/ui/Button";
import Section from "../../components/ui/Section";
import useFewQuestions from "../../hooks/useFewQuestions";
import { campsiteName } from "../../utils/campsiteName";

export default function AnswersScreen() {
  const { t } = useTranslation();
  return (
    <CampsiteGate title={t("answers.title")}>{(site) => <Questions site={site} />}</CampsiteGate>
  );
}

function Questions({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answers = useFewQuestions(site);

  return (
    <Page
      title={t("answers.title")}
      subtitle={campsiteName(t, site)}
      footer={<Button label={t("ui.done")} onPress={() => navigation.goBack()} />}
    >
      {!answers.isAsked && <BlankState icon="list-check" title={t("answers.none")} />}
      <FewQuestions answers={answers} />
      {answers.earlier.length > 0 && (
        <Section title={t("answers.yourAnswers")}>
          <QuestionCard facts={answers.earlier} answers={answers} />
        </Section>
      )}
    </Page>
  );
}
