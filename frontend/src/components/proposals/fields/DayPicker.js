import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../../hooks/useFormat";
import { themed } from "../../../theme/themed";
import { radius, space } from "../../../theme/tokens";
import { daysOf, monthOf, MONTHS, movedToMonth } from "../../../utils/dayOfYear";
import Button from "../../ui/Button";
import Icon from "../../ui/Icon";
import ModalSheet from "../../ui/ModalSheet";
import Tappable from "../../ui/Tappable";
import Text from "../../ui/Text";

/** A day that comes every year, as MM-DD. The platforms' own pickers insist on a year. */
export default function DayPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function pickDay(day) {
    onChange(day);
    close();
  }

  return (
    <>
      <Tappable aria-haspopup="dialog" onPress={() => setOpen(true)} style={styles.box}>
        <Text variant="small" color="textSoft">
          {label}
        </Text>
        <View style={styles.line}>
          <Text variant="strong" style={styles.date}>
            {format.dayOfYear(value)}
          </Text>
          <Icon name="calendar-days" color="primary" />
        </View>
      </Tappable>
      <ModalSheet
        visible={open}
        onClose={close}
        title={label}
        footer={<Button label={t("ui.done")} onPress={close} />}
      >
        <Grid
          label={t("owner.season.month")}
          values={MONTHS}
          wordFor={format.month}
          value={monthOf(value)}
          onPick={(month) => onChange(movedToMonth(value, month))}
          style={styles.months}
          cellStyle={styles.month}
        />
        <Grid
          label={t("owner.season.day")}
          values={daysOf(monthOf(value))}
          wordFor={(index) => format.number(index + 1)}
          value={value}
          onPick={pickDay}
          style={styles.days}
          cellStyle={styles.day}
        />
      </ModalSheet>
    </>
  );
}

function Grid({ label, values, wordFor, value, onPick, style, cellStyle }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, style]}>
      {values.map((each, index) => (
        <Tappable
          key={each}
          role="radio"
          aria-checked={each === value}
          onPress={() => onPick(each)}
          style={[styles.cell, cellStyle, each === value && styles.chosen]}
        >
          <Text variant="smallStrong" color={each === value ? "onPrimary" : "text"} center>
            {wordFor(index)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    box: {
      flexGrow: 1,
      flexBasis: 120,
      justifyContent: "space-between",
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      borderRadius: radius.sm,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    line: { flexDirection: "row", alignItems: "center", gap: space.xxs },
    date: { flex: 1 },
    grid: { flexDirection: "row", flexWrap: "wrap" },
    months: { padding: space.xxs, borderRadius: radius.lg, backgroundColor: colors.surfaceSunken },
    // On the narrowest phones, seven thumb-sized days need the sheet's margins.
    days: { marginHorizontal: -space.md },
    cell: { justifyContent: "center", borderRadius: radius.pill },
    month: { width: "25%" },
    day: { width: "14.28%" },
    chosen: { backgroundColor: colors.primary },
  }),
);
