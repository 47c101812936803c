import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../theme/tokens";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Text from "../ui/Text";

export default function GuestInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signIn = () => navigation.navigate("SignIn");

  return (
    <Card style={styles.card}>
      <Text variant="title" level={2}>
        {t("profile.guest.title")}
      </Text>
      <Text color="textSoft">{t("profile.guest.text")}</Text>
      <Button label={t("signIn.title")} onPress={signIn} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg },
  button: { marginTop: space.xs },
});
