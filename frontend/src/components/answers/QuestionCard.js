import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../theme/tokens";
import Button from "../ui/Button";
import Card from "../ui/Card";
import FactQuestion from "./FactQuestion";

export default function QuestionCard({ facts, answers, onMore }) {
  const { t } = useTranslation();
  return (
    <Card rows>
      {facts.map((fact) => (
        <FactQuestion key={fact} fact={fact} answers={answers} style={styles.question} />
      ))}
      {onMore && <Button compact variant="quiet" label={t("answers.more")} onPress={onMore} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
