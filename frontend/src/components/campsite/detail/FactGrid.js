import { statedFact } from "@campfern/common/campsite";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useWordWidth from "../../../hooks/useWordWidth";
import { themed } from "../../../theme/themed";
import { radius, shadow, space } from "../../../theme/tokens";
import Icon from "../../ui/Icon";
import Tappable from "../../ui/Tappable";
import Text from "../../ui/Text";
import { FACT_ICONS } from "../factIcons";
import FactMark from "../FactMark";

const NARROWEST_TILE = 100;
const TILE_EDGES = 2 * (space.xxs + 1);

/** A tile for each of `facts`: raised for yes, sunken for no, and only an outline for not known. */
export default function FactGrid({ site, facts, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const widthOf = useWordWidth("smallStrong");
  const names = facts.map((fact) => t(`campsite.facts.${fact}`)).join(" ");
  const minWidth = Math.max(NARROWEST_TILE, widthOf(names) + TILE_EDGES);
  return (
    <View role="list" style={styles.grid}>
      {facts.map((fact) => (
        <Tile
          key={fact}
          fact={fact}
          value={statedFact(site, fact)}
          minWidth={minWidth}
          onPress={() => onOpen(fact)}
        />
      ))}
    </View>
  );
}

function Tile({ fact, value, minWidth, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ground = { true: styles.yes, false: styles.no, null: styles.notKnown }[value];
  return (
    <View role="listitem" style={[styles.place, { minWidth }]}>
      <Tappable onPress={onPress} style={[styles.tile, ground]}>
        <Icon
          name={FACT_ICONS[fact]}
          size={20}
          color={value ? "primary" : "outline"}
          style={styles.icon}
        />
        <Text variant="smallStrong" color={value ? "text" : "textSoft"} center style={styles.name}>
          {t(`campsite.facts.${fact}`)}
        </Text>
        <FactMark value={value} small />
      </Tappable>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
    place: { flexBasis: "30%", flexGrow: 1 },
    tile: {
      flexGrow: 1,
      alignItems: "center",
      paddingHorizontal: space.xxs,
      paddingVertical: space.sm,
      borderRadius: radius.md,
      borderWidth: 1,
    },
    yes: { borderColor: colors.border, backgroundColor: colors.surface, ...shadow.card },
    no: { borderColor: colors.backgroundSunken, backgroundColor: colors.backgroundSunken },
    notKnown: { borderColor: colors.borderStrong, borderStyle: "dashed" },
    icon: { marginBottom: space.xxs },
    name: { maxWidth: "100%" },
  }),
);
