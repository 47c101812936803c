import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import HeroPage from "../../components/layout/HeroPage";
import EveningScene from "../../components/onboarding/EveningScene";
import ActivePlan from "../../components/plus/ActivePlan";
import PlanComparison, { PLUS_FEATURES } from "../../components/plus/PlanComparison";
import PlanOffer from "../../components/plus/PlanOffer";
import SubscriptionMenu from "../../components/plus/SubscriptionMenu";
import Notice from "../../components/ui/Notice";
import Text from "../../components/ui/Text";
import { useDialogs } from "../../context/DialogContext";
import useAccount from "../../hooks/useAccount";
import useFormat from "../../hooks/useFormat";
import usePaywall from "../../hooks/usePaywall";
import useWideScreen from "../../hooks/useWideScreen";
import { refreshAccount } from "../../services/account/session";
import { space } from "../../theme/tokens";

export default function PaywallScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const format = useFormat();
  const { user, isPlus } = useAccount();
  const crop = useWideScreen() ? "0 190 600 355" : "0 190 600 390";
  const paywall = usePaywall();
  const wanted = PLUS_FEATURES.find(({ name }) => name === params?.for)?.name;
  const endedAt = !isPlus && user?.entitlement?.expiresAt;

  const [cameWithPlus] = useState(isPlus);
  const unlocked = useIsFocused() && isPlus && !cameWithPlus;
  const goOn = useEffectEvent(() => {
    toast(t("plus.active"));
    if (wanted) navigation.goBack();
  });
  useEffect(() => {
    if (unlocked) goOn();
  }, [unlocked]);
  useFocusEffect(checkPlan);

  return (
    <HeroPage title={t("profile.plus")} picture={<EveningScene viewBox={crop} />}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="display" level={1}>
            {t("profile.plus")}
          </Text>
          <Text color="textSoft">
            {wanted && !isPlus ? t(`plus.reasons.${wanted}`) : t("plus.reasons.offline")}
          </Text>
        </View>
        {endedAt && <Notice text={t("plus.ended", { date: format.date(endedAt) })} />}
        {paywall.problem && <Notice tone="danger" text={paywall.problem} />}
        {isPlus ? <ActivePlan entitlement={user.entitlement} /> : <PlanOffer paywall={paywall} />}
      </View>
      <PlanComparison marked={wanted} />
      <SubscriptionMenu paywall={paywall} />
    </HeroPage>
  );
}

/** No one should pay for a plan that they have just bought on another device. */
function checkPlan() {
  refreshAccount();
}

const styles = StyleSheet.create({
  top: { gap: space.md },
  words: { gap: space.xxs, paddingHorizontal: space.xxs },
});
