import { SUITABILITY } from "@campfern/common/campsite";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { coordinates, dotted, leftToRight } from "../../utils/format";
import Pin from "../map/Pin";
import PinMap from "../map/PinMap";
import SitePin from "../map/SitePin";
import MenuRow from "../ui/MenuRow";
import Section from "../ui/Section";
import Text from "../ui/Text";
import CardHeading from "./CardHeading";
import FromAuthor from "./FromAuthor";
import UserNote from "./UserNote";

export default function SuggestionItem({ item }) {
  const { t } = useTranslation();
  const { name, lat, lon, nearby } = item;
  const suits = (answer) => SUITABILITY.filter((kind) => item[kind] === answer);

  return (
    <>
      <CardHeading icon="location-dot" title={name} subtitle={leftToRight(coordinates(item))} />
      <PinMap positions={[item, ...nearby]}>
        {nearby.map((site) => (
          <SitePin key={site.id} site={site} />
        ))}
        <Pin chosen icons={["plus"]} lat={lat} lon={lon} label={name} />
      </PinMap>
      <FromAuthor item={item}>
        <Facts answer={t("ui.yes")} color="success" facts={[...suits(true), ...item.facilities]} />
        <Facts
          answer={t("ui.no")}
          color="danger"
          facts={[...suits(false), ...item.missingFacilities]}
        />
        <UserNote of={item} />
      </FromAuthor>
      {nearby.length > 0 && <Nearby sites={nearby} />}
    </>
  );
}

function Facts({ answer, color, facts }) {
  const { t } = useTranslation();
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      <Text variant="smallStrong" color={color} style={styles.answer}>
        {answer}
      </Text>
      <Text variant="small" style={styles.names}>
        {dotted(...facts.map((fact) => t(`campsite.facts.${fact}`)))}
      </Text>
    </View>
  );
}

function Nearby({ sites }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Section title={t("moderation.nearby")} style={styles.nearby}>
      {sites.map((site) => (
        <MenuRow
          key={site.id}
          role="link"
          title={campsiteName(t, site)}
          value={format.distance(site.distanceM)}
          onPress={() => navigation.navigate("Campsite", { id: site.id })}
          style={styles.site}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", gap: space.sm },
  answer: { minWidth: 40 },
  names: { flex: 1 },
  nearby: { gap: 0 },
  site: { minHeight: 44, paddingHorizontal: space.xxs, paddingVertical: 0 },
});
