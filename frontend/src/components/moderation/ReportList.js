import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { dotted } from "../../utils/format";
import Icon from "../ui/Icon";
import Section from "../ui/Section";
import Text from "../ui/Text";
import UserNote from "./UserNote";

const FIRST_SHOWN = 3;

/** The open reports of one post or user, those with a note first. */
export default function ReportList({ reports }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const ordered = [...reports.filter(({ note }) => note), ...reports.filter(({ note }) => !note)];
  const more = { label: t("reviews.readMore"), onPress: () => setShown(Infinity) };

  return (
    <Section
      title={t("moderation.reports", { count: reports.length })}
      action={reports.length > shown && more}
    >
      {ordered.slice(0, shown).map(({ id, reason, reporter, createdAt, ...written }) => (
        <View key={id} style={styles.report}>
          <Icon name="flag" size={13} color="danger" style={styles.flag} />
          <View style={styles.words}>
            <View style={styles.line}>
              <Text variant="smallStrong">{t(`report.reasons.${reason}`)}</Text>
              <Text variant="small" color="textSoft" style={styles.reporter}>
                {dotted(reporter?.displayName, format.ago(createdAt))}
              </Text>
            </View>
            <UserNote of={written} variant="small" />
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  report: { flexDirection: "row", gap: space.xs, paddingHorizontal: space.xxs },
  flag: { marginTop: 2 },
  words: { flex: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  reporter: { maxWidth: "100%" },
});
