import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ContactCard from "../../components/help/ContactCard";
import SectionedArticle from "../../components/help/SectionedArticle";
import Page from "../../components/layout/Page";
import Mark from "../../components/ui/Mark";
import Text from "../../components/ui/Text";
import { space } from "../../theme/tokens";

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("legal.about.title")}>
      <View style={styles.identity}>
        <Mark size={80} />
        <Text variant="title" center style={styles.name}>
          {t("settings.version", { version: Constants.expoConfig.version })}
        </Text>
        <Text color="textSoft" center>
          {t("onboarding.welcome.title")}
        </Text>
      </View>
      <SectionedArticle sections="legal.about.sections" />
      <ContactCard />
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center" },
  name: { marginTop: space.sm },
});
