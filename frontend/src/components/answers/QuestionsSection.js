import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useFewQuestions from "../../hooks/useFewQuestions";
import Card from "../ui/Card";
import MenuRow from "../ui/MenuRow";
import Section from "../ui/Section";
import FewQuestions from "./FewQuestions";

export default function QuestionsSection({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answers = useFewQuestions(site);
  if (!answers.isAsked) return null;

  return (
    <Section title={t("answers.title")}>
      <FewQuestions answers={answers} />
      {answers.earlier.length > 0 && (
        <Card rows>
          <MenuRow
            icon="list-check"
            title={t("answers.yourAnswers")}
            onPress={() => navigation.navigate("Answers", { campsiteId: site.id })}
          />
        </Card>
      )}
    </Section>
  );
}
