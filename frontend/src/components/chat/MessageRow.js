import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import useTextTranslation from "../../hooks/useTextTranslation";
import { bubbleTone } from "../../theme/bubbleTone";
import { themed } from "../../theme/themed";
import { column, space } from "../../theme/tokens";
import PendingMark from "../outbox/PendingMark";
import HiddenTag from "../posts/HiddenTag";
import TranslationLine from "../translation/TranslationLine";
import Monogram from "../ui/Monogram";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";
import Bubble from "./Bubble";
import DayMark from "./DayMark";

function MessageRow({ message, isOwn, startsDay, startsRun, spotlit, actions }) {
  const styles = useStyles();
  const { author, outboxRow } = message;
  const translation = useTextTranslation(message);

  return (
    <View role="article" style={column}>
      {startsDay && <DayMark day={message.createdAt} />}
      <View style={[styles.row, startsRun && isOwn && styles.apart, spotlit && styles.spotlit]}>
        {startsRun && !isOwn && (
          <Tappable
            aria-haspopup="dialog"
            onPress={() => actions.onSender(author)}
            style={styles.sender}
          >
            <Monogram name={author.displayName} size={24} />
            <Text variant="smallStrong" color={bubbleTone(message.colour).ink} style={styles.name}>
              {author.displayName}
            </Text>
          </Tappable>
        )}
        <Bubble
          message={message}
          text={translation.text}
          isOwn={isOwn}
          onPress={() => actions.onMenu(message)}
          onShowQuoted={actions.onShowQuoted}
        >
          {translation.status !== "original" && (
            <TranslationLine
              post={message}
              translation={translation}
              actions={actions.translation}
              tone={bubbleTone(message.colour, isOwn)}
              style={styles.translation}
            />
          )}
        </Bubble>
        {message.hiddenAs && <HiddenTag post={message} style={styles.tag} />}
        {outboxRow?.state === "refused" && (
          <View style={styles.refusal}>
            <PendingMark
              row={outboxRow}
              onEdit={actions.onEdit && (() => actions.onEdit(message))}
            />
          </View>
        )}
      </View>
    </View>
  );
}

// A row that is recycled where it is `unseen` keeps what it showed until it no longer is.
export default memo(MessageRow, (last, next) => next.unseen || shallow(last, next));

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { paddingHorizontal: space.md, paddingVertical: 2 },
    apart: { marginTop: space.sm },
    spotlit: {
      paddingStart: space.md - space.xxs,
      paddingBottom: space.xs,
      borderStartWidth: space.xxs,
      borderStartColor: colors.primary,
      backgroundColor: colors.accentSoft,
    },
    sender: {
      flexDirection: "row",
      alignItems: "center",
      alignSelf: "flex-start",
      gap: space.xs,
      maxWidth: "100%",
      paddingTop: space.xs,
    },
    translation: { paddingHorizontal: 14 },
    name: { flexShrink: 1 },
    tag: { alignSelf: "flex-end", marginTop: space.xxs },
    refusal: { marginTop: space.xs },
  }),
);
