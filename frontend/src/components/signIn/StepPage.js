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
  detail,
  form,
  submitLabel,
  onBack,
  below,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Page title={t("signIn.title")} onBack={onBack}>
      <Card style={styles.card}>
        <View style={styles.words}>
          <View style={styles.heading}>
            <IconWell icon={icon} size={44} />
            <Text variant="title" level={2} style={styles.title}>
              {title}
            </Text>
          </View>
          <View>
            <Text color="textSoft">{text}</Text>
            {detail && <Text variant="strong">{detail}</Text>}
          </View>
        </View>
        {children}
        <SubmitButton form={form} label={submitLabel} />
      </Card>
      {below}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  words: { gap: space.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
});
