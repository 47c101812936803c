import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useOnline from "../../hooks/useOnline";
import { space } from "../../theme/tokens";
import PendingMark from "../outbox/PendingMark";
import UnsentCard from "../outbox/UnsentCard";
import Text from "../ui/Text";
import QuestionCard from "./QuestionCard";

/** The questions of `useFewQuestions`, and what has become of answers that are not sent. */
export default function FewQuestions({ answers }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { asked, askMore, unsent } = answers;
  // A mark for every answer in flight would make the page jump at each tap.
  const delayed = unsent.find(({ refusal, failures }) => !refusal && (!online || failures));

  return (
    <>
      {asked.length > 0 && (
        <View style={styles.questions}>
          <QuestionCard facts={asked} answers={answers} onMore={askMore} />
          <Text variant="small" color="textSoft" style={styles.why}>
            {t("answers.why")}
          </Text>
        </View>
      )}
      <PendingMark row={delayed} />
      {unsent.map((row) => row.refusal && <UnsentCard key={row.id} row={row} />)}
    </>
  );
}

const styles = StyleSheet.create({
  questions: { gap: space.xs },
  why: { paddingHorizontal: space.xxs },
});
