import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius } from "../../theme/tokens";
import Icon from "./Icon";
import Row from "./Row";
import Tappable from "./Tappable";

/** The whole row is the switch. Its knob is only drawn: a real one would be a control inside a control. */
export default function ToggleRow({ value = false, onChange, disabled, locked, ...row }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={locked ? t("ui.locked", { label: row.title }) : undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row {...row} icon={locked ? "lock" : row.icon}>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.knob}>
            {value && <Icon name="check" size={11} color="primary" />}
          </View>
        </View>
      </Row>
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
    trackOn: { alignItems: "flex-end", backgroundColor: colors.primary },
    knob: {
      width: 24,
      height: 24,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
    },
  }),
);
