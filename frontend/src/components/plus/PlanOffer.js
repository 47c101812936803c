import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useOnline from "../../hooks/useOnline";
import usePlans from "../../hooks/usePlans";
import { space } from "../../theme/tokens";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import QueryState from "../ui/QueryState";
import Text from "../ui/Text";
import PlanTile from "./PlanTile";

export default function PlanOffer({ paywall }) {
  const { t } = useTranslation();
  const plans = usePlans();
  // With no button to press, no one pays twice.
  if (paywall.waiting) {
    return <Notice tone="warning" icon="clock" text={t("plus.waiting")} action={paywall.resend} />;
  }
  return (
    <QueryState
      inline
      query={plans}
      isEmpty={(offers) => offers.length === 0}
      empty={<Notice text={t("plus.notOnSale")} />}
    >
      {(offers) => <PlanChoice offers={offers} paywall={paywall} />}
    </QueryState>
  );
}

/** Rounded down, so that it never promises more than it gives. */
function percentSaved({ plan, amount }, offers) {
  const monthly = offers.find((offer) => offer.plan === "monthly");
  return plan === "yearly" && monthly
    ? Math.floor(100 - (100 * amount) / (12 * monthly.amount))
    : 0;
}

function PlanChoice({ offers, paywall }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [plan, setPlan] = useState("yearly");
  const chosen = offers.find((offer) => offer.plan === plan) ?? offers[0];

  return (
    <View style={styles.choice}>
      <View role="radiogroup" aria-label={t("plus.subscription")} style={styles.plans}>
        {offers.map((offer) => (
          <PlanTile
            key={offer.plan}
            offer={offer}
            percentSaved={percentSaved(offer, offers)}
            chosen={offer === chosen}
            busy={paywall.buying}
            onPress={() => setPlan(offer.plan)}
          />
        ))}
      </View>
      {!online && <Notice tone="warning" icon="link-slash" text={t("errors.offline")} />}
      <Button
        label={t("plus.subscribe")}
        busy={paywall.buying}
        disabled={!online || paywall.restoring}
        onPress={() => paywall.buy(chosen.plan)}
      />
      <Text variant="small" color="textSoft" center>
        {t(`plus.renewal.${chosen.plan}`, { price: chosen.price })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm },
  plans: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
