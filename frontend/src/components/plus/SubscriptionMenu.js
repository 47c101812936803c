import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import usePlans from "../../hooks/usePlans";
import { deviceSystem } from "../../services/deviceSystem";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import MenuRow from "../ui/MenuRow";
import Section from "../ui/Section";
import Spinner from "../ui/Spinner";

const subscriptionsPage = () =>
  deviceSystem() === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

export default function SubscriptionMenu({ paywall }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasStore = usePlans().data?.length !== 0;
  return (
    <Section title={t("plus.subscription")}>
      <Card rows>
        <MenuRow
          icon="rotate-right"
          title={t("plus.restore")}
          busy={paywall.restoring}
          disabled={paywall.buying}
          trailing={paywall.restoring && <Spinner />}
          onPress={() => paywall.restore()}
        />
        {hasStore && (
          <MenuRow
            role="link"
            icon="credit-card"
            title={t("plus.manage")}
            trailing={<Icon name="arrow-up-right-from-square" size={13} color="textSoft" />}
            onPress={() => Linking.openURL(subscriptionsPage())}
          />
        )}
        <MenuRow
          icon="file-lines"
          title={t("legal.terms.title")}
          onPress={() => navigation.navigate("Terms")}
        />
        <MenuRow
          icon="user-shield"
          title={t("legal.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </Card>
    </Section>
  );
}
