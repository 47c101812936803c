import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFilters } from "../../context/FiltersContext";
import { themed } from "../../theme/themed";
import { space } from "../../theme/tokens";
import Button from "../ui/Button";
import ModalSheet from "../ui/ModalSheet";
import Tag from "../ui/Tag";
import FreeFilters from "./FreeFilters";
import PaidFilters from "./PaidFilters";

/** Each change applies at once, and `summary` says what is left to see. */
export default function FiltersSheet({ visible, onClose, summary, radiusFilter }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filterCount, clearFilters } = useFilters();
  return (
    <ModalSheet
      visible={visible}
      onClose={onClose}
      title={t("filters.title")}
      action={filterCount > 0 && { label: t("ui.clear"), onPress: clearFilters }}
      footer={
        <View style={styles.line}>
          {summary}
          <Button label={t("ui.done")} onPress={onClose} style={styles.done} />
        </View>
      }
    >
      <FreeFilters />
      <View style={styles.line}>
        <Tag tone="accent" icon="crown" label={t("filters.plus")} />
        <View style={styles.rule} />
      </View>
      <PaidFilters radiusFilter={radiusFilter} />
    </ModalSheet>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: space.sm },
    rule: { flex: 1, height: 1, backgroundColor: colors.border },
    done: { minWidth: 132 },
  }),
);
