import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { bubbleTone } from "../../theme/bubbleTone";
import { useColors } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";
import MessageText from "./MessageText";
import Quote from "./Quote";

/** `text` stands in for the message's own. With no `onPress`, the bubble is only a picture. */
export default function Bubble({
  message,
  text = message.text,
  isOwn,
  onPress,
  onShowQuoted,
  children,
}) {
  const colors = useColors();
  const { colour, replyTo, replyToId } = message;
  const tone = bubbleTone(colour, isOwn);
  const paint = {
    backgroundColor: colors[tone.ground],
    borderColor: colors[colour ? tone.ink : "border"],
  };
  const quote = replyToId && (
    <Quote quote={replyTo} tone={tone} style={[styles.quote, !isOwn && styles.inTail]} />
  );
  const words = (
    <View style={styles.words}>
      <MessageText text={text} mentioned={message.mentioned} tone={tone} style={styles.text} />
      <Stamp message={message} color={tone.soft} />
    </View>
  );

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received, paint]}>
      {replyTo ? <Tappable onPress={() => onShowQuoted(replyToId)}>{quote}</Tappable> : quote}
      {onPress ? (
        <Tappable
          aria-haspopup="dialog"
          // The eye tells who wrote it from its side and the name above.
          accessibilityHint={message.author?.displayName}
          onPress={onPress}
          onLongPress={onPress}
        >
          {words}
        </Tappable>
      ) : (
        words
      )}
      {children}
    </View>
  );
}

function Stamp({ message: { createdAt, outboxRow }, color }) {
  const { t } = useTranslation();
  const format = useFormat();
  const state = outboxRow?.state;
  return (
    <View style={styles.stamp}>
      {(state === "waiting" || state === "sending") && (
        <Icon name="clock" outline size={10} color={color} />
      )}
      <Text variant="caption" color={color} style={styles.time}>
        {state === "waiting" ? t("outbox.waiting") : format.time(createdAt)}
      </Text>
    </View>
  );
}

const TAIL = 6;

const styles = StyleSheet.create({
  bubble: { maxWidth: "86%", borderWidth: 1, borderRadius: radius.md },
  own: { alignSelf: "flex-end", borderBottomEndRadius: TAIL },
  received: { alignSelf: "flex-start", borderTopStartRadius: TAIL },
  quote: { marginHorizontal: space.xxs, marginTop: space.xxs },
  inTail: { borderTopStartRadius: TAIL / 2 },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    columnGap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
  stamp: { flexDirection: "row", alignItems: "center", gap: space.xxs },
  time: { fontWeight: "400" },
});
