import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import useDistanceTo from "../../hooks/useDistanceTo";
import { removeFromComparison } from "../../services/comparison";
import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import Cover from "../campsite/Cover";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

// A phone on its side needs its height for the rows, so the pictures go.
const LOW_WINDOW = 500;

/** The head of each column. They belong in the page's header, where they stay while the rows scroll. */
export default function CompareHeads({ sites, onOpen }) {
  const styles = useStyles();
  return (
    <View style={styles.heads}>
      {sites.map((site) => (
        <Head key={site.id} site={site} onOpen={() => onOpen(site)} />
      ))}
    </View>
  );
}

function Head({ site, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const distance = useDistanceTo(site);
  const window = useWindowDimensions();
  const height = Math.min(116, window.width / 5);
  const low = window.height < LOW_WINDOW;
  const name = campsiteName(t, site);
  return (
    <View style={styles.head}>
      <Tappable role="link" onPress={onOpen} style={low && styles.besideCross}>
        {!low && <Cover site={site} style={[styles.cover, { height }]} />}
        <Text variant="smallStrong" color="onBrand" center numberOfLines={2}>
          {name}
        </Text>
        {distance && (
          <Text variant="caption" color="onBrandSoft" center>
            {distance}
          </Text>
        )}
      </Tappable>
      <Tappable
        aria-label={t("compare.remove", { name })}
        onPress={() => removeFromComparison(site.id)}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="xmark" size={12} />
        </View>
      </Tappable>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    heads: { flexDirection: "row", gap: space.xs },
    head: { flex: 1, maxWidth: "50%" },
    besideCross: { paddingHorizontal: space.xxl },
    cover: { marginBottom: 6, borderRadius: radius.sm },
    remove: { position: "absolute", top: 0, end: 0, alignItems: "flex-end", padding: space.xxs },
    cross: { padding: space.xxs, borderRadius: radius.pill, backgroundColor: colors.surface },
  }),
);
