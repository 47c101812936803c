import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { bubbleTone } from "../../theme/bubbleTone";
import { useColors } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import MessageText from "./MessageText";

/** The message that another replies to. `quote` is null once that has gone. */
export default function Quote({ quote, tone = bubbleTone(), lines = 2, style }) {
  const { t } = useTranslation();
  const backgroundColor = useColors()[tone.inset];
  const ink = quote ? tone.ink : tone.soft;
  return (
    <View style={[styles.quote, { backgroundColor }, style]}>
      <View style={styles.source}>
        <Icon name="reply" size={10} color={ink} />
        <Text variant="caption" color={ink} numberOfLines={1} style={styles.name}>
          {quote ? quote.author.displayName : t("chat.deleted")}
        </Text>
      </View>
      {quote && <MessageText variant="small" text={quote.text} tone={tone} numberOfLines={lines} />}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.sm },
  source: { flexDirection: "row", alignItems: "center", gap: space.xxs },
  name: { flexShrink: 1 },
});
