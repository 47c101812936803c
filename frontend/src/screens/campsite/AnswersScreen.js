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

export default function AnswersScreen({ route }) {
  const { t } = useTranslation();
  const afterReview = route.params.after === "review";
  const title = t(afterReview ? "reviews.thanks" : "answers.yourAnswers");
  return (
    <CampsiteGate title={title}>
      {(site) => <Questions {...{ site, title, afterReview }} />}
    </CampsiteGate>
  );
}

function Questions({ site, title, afterReview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answers = useFewQuestions(site);
  const showsEarlier = !afterReview && answers.earlier.length > 0;
  const questions = <FewQuestions answers={answers} />;

  return (
    <Page
      title={title}
      subtitle={campsiteName(t, site)}
      footer={<Button label={t("ui.done")} onPress={() => navigation.goBack()} />}
    >
      {!answers.isAsked && <BlankState icon="list-check" title={t("answers.none")} />}
      {answers.isAsked && showsEarlier && (
        <QuestionCard facts={answers.earlier} answers={answers} />
      )}
      {showsEarlier && answers.asked.length > 0 ? (
        <Section title={t("answers.title")}>{questions}</Section>
      ) : (
        questions
      )}
    </Page>
  );
}
