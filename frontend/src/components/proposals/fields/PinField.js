import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../../theme/tokens";
import { coordinates, leftToRight } from "../../../utils/format";
import Field from "../../form/Field";
import Pin from "../../map/Pin";
import PinMap from "../../map/PinMap";
import Button from "../../ui/Button";
import Text from "../../ui/Text";

const ICONS = ["campground"];

/** Where the pin is. Moving it takes the whole screen, which `onMove` asks for. */
export default function PinField({ form: { control }, name, label, onMove }) {
  const { t } = useTranslation();
  const position = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  return (
    <Field label={label} error={errors[name]}>
      <PinMap positions={[position]}>
        <Pin chosen icons={ICONS} label={label} {...position} />
      </PinMap>
      <View style={styles.line}>
        <Text variant="small" color="textSoft">
          {leftToRight(coordinates(position))}
        </Text>
        <Button compact variant="secondary" label={t("suggest.pin.move")} onPress={onMove} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    paddingStart: space.xxs,
    paddingTop: 2,
  },
});
