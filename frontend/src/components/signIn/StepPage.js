import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import SubmitButton from "../form/SubmitButton";
import Page from "../layout/Page";
import Card from "../ui/Card";
import IconWell from "../ui/IconWell";
import Text from "../ui/Text";

/** One step of signing in. It is short, so that its button stays in view above the keyboard. */
export default function StepPage({
  icon,
  title,
  text,
  form,
  submitLabel,
  onBack,
  below,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Page title={t("signIn.title")} onBack={onBack}>
      <View style={styles.column}>
        <Card style={styles.card}>
          <View style={styles.words}>
            <View style={styles.heading}>
              <IconWell icon={icon} size={44} />
              <Text variant="title" level={2} style={styles.title}>
                {title}
              </Text>
            </View>
            <Text color="textSoft">{text}</Text>
          </View>
          {children}
          <SubmitButton form={form} label={submitLabel} />
        </Card>
        {below}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: 480, alignSelf: "center", gap: space.md },
  card: { gap: space.md, padding: space.lg },
  words: { gap: space.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
});
