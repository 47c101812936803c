import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useNarrowScreen from "../../hooks/useNarrowScreen";
import useWordWidth from "../../hooks/useWordWidth";
import { radius, space, TOUCH } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { dotted } from "../../utils/format";
import PlaceOnRoute from "../along/PlaceOnRoute";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";
import CampsiteTags from "./CampsiteTags";
import Cover from "./Cover";
import { FACT_ICONS } from "./factIcons";

const PADDING = 10;
const NARROWEST_WHEREABOUTS = 70;

/**
 * A campsite in a list or on the map. `trailing` is a round button, `onCover` another on the
 * picture, and `extra` one more line.
 */
export default function CampsiteCard({ site, onPress, onCover, trailing, extra, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const narrow = useNarrowScreen();
  const widthOf = useWordWidth("small");
  const isOnRoute = site.alongM != null;
  const distance = !isOnRoute && site.distanceM != null && format.distance(site.distanceM);
  // A site with no name has its town in its title already.
  const whereabouts = dotted(distance, site.name && site.nearTown);
  const flexBasis = Math.max(NARROWEST_WHEREABOUTS, distance ? widthOf(distance) : 0);

  return (
    <Card style={[styles.card, style]}>
      <Tappable onPress={onPress} style={styles.main}>
        <Cover site={site} thumbnail style={[styles.cover, narrow && styles.narrowCover]} />
        <View style={styles.details}>
          <View style={trailing && styles.besideButton}>
            <Text variant="heading" numberOfLines={2}>
              {campsiteName(t, site)}
            </Text>
            <View style={styles.line}>
              {site.ratingAvg > 0 && <Score site={site} />}
              <Text
                variant="small"
                color="textSoft"
                numberOfLines={1}
                style={[styles.whereabouts, { flexBasis }]}
              >
                {whereabouts}
              </Text>
            </View>
          </View>
          {isOnRoute && <PlaceOnRoute site={site} />}
          <CampsiteTags site={site} />
          <Offer site={site} />
          {extra}
        </View>
      </Tappable>
      {/* Beside the card's own button, not inside it, so that a screen reader reaches both. */}
      {onCover && <View style={styles.onCover}>{onCover}</View>}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Card>
  );
}

function Score({ site }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rating = format.rating(site.ratingAvg);
  return (
    <View
      collapsable={false}
      role="img"
      aria-label={t("ui.rated", { rating })}
      style={styles.score}
    >
      <Icon name="star" size={12} color="star" />
      <Text variant="smallStrong">{rating}</Text>
      {site.ratingCount > 0 && (
        <Text variant="small" color="textSoft">
          ({format.number(site.ratingCount)})
        </Text>
      )}
    </View>
  );
}

function Offer({ site: { priceBand, facilities } }) {
  const { t } = useTranslation();
  if (priceBand == null && facilities.length === 0) return null;
  const named = facilities.map((facility) => t(`campsite.facts.${facility}`));
  return (
    <View style={styles.line}>
      {priceBand != null && <Text variant="caption">{t(`campsite.priceBands.${priceBand}`)}</Text>}
      {facilities.length > 0 && (
        <View
          collapsable={false}
          role="img"
          aria-label={named.join(", ")}
          style={styles.facilities}
        >
          {facilities.map((facility) => (
            <Icon key={facility} name={FACT_ICONS[facility]} size={12} color="textSoft" />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flexDirection: "row", gap: space.sm, padding: PADDING, borderRadius: radius.lg },
  cover: { width: 88, height: 88, borderRadius: radius.sm },
  narrowCover: { width: 68 },
  details: { flex: 1, justifyContent: "center", gap: 5 },
  besideButton: { minHeight: TOUCH, paddingEnd: TOUCH + space.xxs },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.xs },
  whereabouts: { flexGrow: 1, flexShrink: 1 },
  score: { flexDirection: "row", alignItems: "center", gap: 3 },
  facilities: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: space.xxs },
  onCover: { position: "absolute", top: space.xs, start: space.xs },
  trailing: { position: "absolute", top: space.xs, end: space.xs },
});
