import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useRouteActions from "../../hooks/useRouteActions";
import { space } from "../../theme/tokens";
import { dotted, unbroken } from "../../utils/format";
import { durationText, routeTitle } from "../../utils/routeText";
import PendingMark from "../outbox/PendingMark";
import Card from "../ui/Card";
import RoundButton from "../ui/RoundButton";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";
import RouteSketch from "./RouteSketch";

export default function SavedRouteCard({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { remove } = useRouteActions();
  const title = routeTitle(t, route);

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Tappable
          onPress={() => navigation.navigate("SavedRoute", { id: route.id })}
          style={[styles.line, styles.opener]}
        >
          <RouteSketch points={route.sketch} />
          <View style={styles.words}>
            <Text variant="heading">{title}</Text>
            {route.fromName ? (
              <Text variant="small" color="textSoft">
                {t("route.fromPlace", { place: route.fromName })}
              </Text>
            ) : null}
            <Text variant="smallStrong">
              {dotted(
                t(`route.modes.${route.mode}`),
                format.distance(route.distanceM),
                unbroken(durationText(t, route.durationS)),
              )}
            </Text>
          </View>
        </Tappable>
        <RoundButton
          icon="trash-can"
          variant="plain"
          label={t("route.saved.deleteNamed", { place: title })}
          onPress={() => remove(route)}
        />
      </View>
      <PendingMark row={route.unsent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: 10 },
  line: { flexDirection: "row", alignItems: "center" },
  opener: { flex: 1, gap: space.sm },
  words: { flex: 1, gap: 2 },
});
