import { characterCount, tidyText } from "@campfern/common/text";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import { leftToRight } from "../../utils/format";
import Text from "../ui/Text";
import TextField from "./TextField";

/** Several lines, counted as the server counts them. Pasted text past `max` is kept, not cut off. */
export default function ProseField({ max, ...field }) {
  const text = useWatch({ control: field.form.control, name: field.name });
  const length = characterCount(tidyText(text ?? ""));
  const count = leftToRight(`${length} / ${max}`);
  return (
    <View>
      <TextField multiline {...field} />
      <Text variant="caption" color={length > max ? "danger" : "textSoft"} style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { alignSelf: "flex-end", paddingHorizontal: space.xxs, paddingTop: 6 },
});
