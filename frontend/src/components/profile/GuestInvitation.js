import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, space } from "../../theme/tokens";
import EveningScene from "../onboarding/EveningScene";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Text from "../ui/Text";

export default function GuestInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signIn = () => navigation.navigate("SignIn");

  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <EveningScene viewBox="0 258 600 286" />
      </View>
      <View style={styles.words}>
        <Text variant="title" level={2}>
          {t("profile.guest.title")}
        </Text>
        <Text color="textSoft">{t("profile.guest.text")}</Text>
        <Button label={t("signIn.title")} onPress={signIn} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The picture and the words sit side by side where there is room.
  card: { flexDirection: "row", flexWrap: "wrap", rowGap: 0, padding: space.xs },
  picture: {
    flexGrow: 1,
    flexBasis: 260,
    minHeight: 160,
    overflow: "hidden",
    borderRadius: radius.lg - space.xs,
  },
  words: { flexGrow: 1, flexBasis: 260, gap: space.xs, padding: space.sm, paddingTop: space.md },
  button: { marginTop: space.xs },
});
