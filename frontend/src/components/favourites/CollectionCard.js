import { PREVIEW_SIZE } from "@campfern/common/collections";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useKnownSites from "../../hooks/useKnownSites";
import useOnline from "../../hooks/useOnline";
import useOutboxRows from "../../hooks/useOutboxRows";
import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { sitesOf } from "../../utils/collectionSites";
import { isWriteTo } from "../../utils/collectionWrites";
import Cover from "../campsite/Cover";
import PendingMark from "../outbox/PendingMark";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";
import CollectionMenu from "./CollectionMenu";

/** A collection with its newest campsites, each one tap away. */
export default function CollectionCard({ collection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const findSite = useKnownSites();
  const { id, name, campsiteIds, preview } = collection;
  const online = useOnline();
  const [waiting] = useOutboxRows((row) => row.state === "waiting" && isWriteTo(collection, row));
  const newest = sitesOf({ preview, campsiteIds: campsiteIds.slice(-PREVIEW_SIZE) }, findSite);
  const slots = Array.from({ length: PREVIEW_SIZE }, (_, index) => newest[index]);

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Tappable onPress={() => navigation.navigate("Collection", { id })} style={styles.fill}>
          <Text variant="title">{name}</Text>
          <View style={styles.count}>
            <Text variant="smallStrong" color="primary">
              {t("map.campsites", { count: campsiteIds.length })}
            </Text>
            <Icon name="chevron-right" size={10} color="primary" />
          </View>
        </Tappable>
        <CollectionMenu collection={collection} variant="sunken" />
      </View>
      {!online && <PendingMark row={waiting} />}
      {campsiteIds.length === 0 ? (
        <View style={[styles.vacant, styles.invitation]}>
          <Icon name="heart" outline color="textSoft" />
          <Text variant="small" color="textSoft" center>
            {t("favourites.empty")}
          </Text>
        </View>
      ) : (
        <View style={styles.line}>
          {slots.map((site, index) => (
            <View key={site?.id ?? index} style={styles.fill}>
              {site ? (
                <Tile site={site} />
              ) : (
                <View style={[styles.picture, styles.vacant]}>
                  <Icon name="heart" size={20} outline color="borderStrong" />
                </View>
              )}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

function Tile({ site }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate("Campsite", { id: site.id })}>
      <Cover site={site} thumbnail style={styles.picture} />
      <Text variant="caption" numberOfLines={2} style={styles.name}>
        {campsiteName(t, site)}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: { paddingBottom: space.sm },
    line: { flexDirection: "row", alignItems: "flex-start", gap: space.xs },
    fill: { flex: 1 },
    count: { flexDirection: "row", alignItems: "center", gap: space.xxs },
    picture: { aspectRatio: 1.15, borderRadius: radius.sm },
    name: { paddingTop: 6, paddingHorizontal: 2 },
    vacant: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.sm,
      backgroundColor: colors.background,
    },
    invitation: { gap: space.xxs, marginBottom: space.xxs, padding: space.md },
  }),
);
