import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { countryName, countryOptions } from "../../i18n/countries";
import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import PickerSheet from "../ui/PickerSheet";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

/** Takes the room that the page's title leaves. */
function RoomPicker({ country, onChange }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const options = useMemo(() => countryOptions(i18n.language), [i18n.language]);
  const name = countryName(country, i18n.language);

  return (
    <>
      <Tappable
        aria-label={t("chat.room", { country: name })}
        aria-haspopup="dialog"
        onPress={() => setPicking(true)}
        style={styles.pill}
      >
        <Icon name="earth-europe" size={15} color="accent" />
        <Text variant="smallStrong" color="onBrand" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={11} color="onBrandSoft" />
      </Tappable>
      <PickerSheet
        visible={picking}
        onClose={() => setPicking(false)}
        title={t("chat.chooseRoom")}
        options={options}
        value={country}
        onChange={onChange}
      />
    </>
  );
}

export default memo(RoomPicker);

const useStyles = themed((colors) =>
  StyleSheet.create({
    pill: {
      flexShrink: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: space.xs,
      paddingHorizontal: space.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.brandRaised,
    },
    name: { flexShrink: 1, minWidth: 0 },
  }),
);
