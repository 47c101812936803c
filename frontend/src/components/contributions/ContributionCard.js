import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { siteOf } from "../../utils/contributions";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

/** A contribution under its campsite's name, which opens the campsite if that is on the map. */
export default function ContributionCard({ item, trailing, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const site = siteOf(item);
  const opens = Boolean(site.id) && site.status !== "hidden";
  const Heading = opens ? Tappable : View;
  const open = () => navigation.navigate("Campsite", { id: site.id });

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Heading {...(opens && { onPress: open })} style={styles.heading}>
          <View style={styles.line}>
            <Text variant="heading" style={styles.name}>
              {campsiteName(t, site)}
            </Text>
            {opens && <Icon name="chevron-right" size={11} color="textSoft" />}
          </View>
          <Text variant="small" color="textSoft">
            {format.ago(item.createdAt)}
          </Text>
        </Heading>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  head: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 195 },
  line: { flexDirection: "row", alignItems: "center", gap: space.xxs },
  name: { flexShrink: 1 },
});
