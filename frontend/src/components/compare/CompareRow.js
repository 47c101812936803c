import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import { FACT_ICONS } from "../campsite/factIcons";
import FactMark, { factWord } from "../campsite/FactMark";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

// Three values share one line, and would break inside their words if they grew further.
const LARGEST_TEXT_SCALE = 1.5;

/**
 * The fact's name has a line of its own, which leaves a phone's whole width to the three values.
 * A fact that is not `known` of any site says so once.
 */
export default function CompareRow({ fact, values, known, differs, names }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`campsite.facts.${fact}`);
  return (
    <View role="group" aria-label={label} style={[styles.row, !known && styles.oneLine]}>
      <View style={styles.head}>
        <Icon name={FACT_ICONS[fact]} size={13} color="primary" />
        <Text variant="smallStrong" style={styles.label}>
          {label}
        </Text>
        {!known && <FactMark value={null} />}
        {differs && (
          <Text variant="caption" color="warning">
            {t("compare.differs")}
          </Text>
        )}
      </View>
      {known && (
        <View style={[styles.cells, differs && styles.differs]}>
          {values.map((value, column) => (
            <Cell key={column} name={names[column]} value={value} first={column === 0} />
          ))}
        </View>
      )}
    </View>
  );
}

function Cell({ name, value, first }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const worded = typeof value === "string";
  // A screen reader cannot glance up at the column's head, so each value names its campsite.
  const spoken = t("compare.cell", { name, value: worded ? value : factWord(t, value) });
  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      style={[styles.cell, !first && styles.divided]}
    >
      {worded ? (
        <Text
          variant="small"
          center
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          style={styles.words}
        >
          {value}
        </Text>
      ) : (
        <FactMark value={value} />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { gap: 6, paddingTop: 10, paddingBottom: 6 },
    oneLine: { paddingTop: space.sm, paddingBottom: space.sm },
    differs: { backgroundColor: colors.accentSoft },
    head: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.xs,
      paddingHorizontal: space.md,
    },
    label: { flex: 1 },
    cells: {
      flexDirection: "row",
      marginHorizontal: 6,
      paddingVertical: space.xs,
      borderRadius: radius.lg - 6,
    },
    cell: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 2 },
    divided: { borderStartWidth: 1, borderStartColor: colors.borderStrong },
    words: { maxWidth: "100%", paddingHorizontal: 2 },
  }),
);
