import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useLocation from "../../hooks/useLocation";
import useWordWidth from "../../hooks/useWordWidth";
import { space } from "../../theme/tokens";
import LocationPrompt from "../filters/LocationPrompt";
import Segments from "../ui/Segments";
import Text from "../ui/Text";

function SortChoice({ value, onChange }) {
  const { t } = useTranslation();
  const { position } = useLocation();
  const widthOf = useWordWidth("label");
  const label = t("explore.sort.label");
  const sorts = [
    { value: "distance", icon: "location-arrow", disabled: !position },
    { value: "rating", icon: "star" },
  ].map((option) => ({ ...option, label: t(`explore.sort.${option.value}`) }));

  return (
    <View style={styles.choice}>
      <View style={styles.line}>
        <Text
          variant="label"
          color="textSoft"
          aria-hidden
          style={[styles.label, { flexBasis: widthOf(label) + space.xxs }]}
        >
          {label}
        </Text>
        <Segments
          label={label}
          options={sorts}
          value={value}
          onChange={onChange}
          style={styles.sorts}
        />
      </View>
      <LocationPrompt />
    </View>
  );
}

export default memo(SortChoice);

const styles = StyleSheet.create({
  choice: { gap: space.xs, paddingBottom: space.sm },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  // It takes the spare room beside the switch, which grows only on a line of its own.
  label: { flexGrow: 1000, paddingStart: space.xxs },
  sorts: { flexGrow: 1, flexShrink: 1 },
});
