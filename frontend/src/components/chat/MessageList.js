import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { isSameDay } from "date-fns/isSameDay";
import { Activity, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import useJustPrepended from "../../hooks/useJustPrepended";
import useTextTranslation from "../../hooks/useTextTranslation";
import { radius, space } from "../../theme/tokens";
import { listScroller } from "../ui/listScroller";
import ListEdge from "./ListEdge";
import MessageRow from "./MessageRow";
import NewestButton from "./NewestButton";

/** Within this share of the list's height from its end, the list follows new messages. */
const FOLLOWS_WITHIN = 0.2;

/** More rows than fit between the top of the screen and the oldest message that was there before. */
const ROWS_OUT_OF_SIGHT = 15;

const keyOf = (message) => message.id;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
  contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + FOLLOWS_WITHIN);

/** After a failure it waits to be asked, or it would hammer a server that is down. */
function loadMore(mutation) {
  if (!mutation.isPending && !mutation.isError) mutation.mutate();
}

/** Opens at the message `spotlightId`, or else at the newest. */
export default function MessageList({
  ref,
  room,
  messages,
  user,
  spotlightId,
  actions,
  onShowNewest,
}) {
  const { t } = useTranslation();
  const { query, older, newer, opening } = room;
  const { hasOlder, hasNewer } = query.data ?? {};
  const [startIndex] = useState(() => messages.findIndex(({ id }) => id === spotlightId));
  // The newest position at the moment when the reader scrolled away from the end.
  const [leftAt, setLeftAt] = useState(null);
  // In a browser a covered screen has no size, and a list that measured it would lose its place.
  const mode = useIsFocused() || Platform.OS !== "web" ? "visible" : "hidden";

  // The list follows new messages by itself, but not the newest as it grows with a translation.
  const newest = messages.at(-1) ?? {};
  const newestMayGrow = useTextTranslation(newest).status !== "original";
  const showsNewest = !hasNewer && leftAt === null && (!spotlightId || spotlightId === newest.id);

  // Before it finds its place again, the list passes over the oldest rows of a new page unseen.
  const passedOver = useJustPrepended(messages) - ROWS_OUT_OF_SIGHT;

  function noteScroll({ nativeEvent }) {
    if (isNearEnd(nativeEvent)) setLeftAt(null);
    else if (leftAt === null) setLeftAt(query.data?.messages.at(-1)?.position ?? 0);
  }

  function renderMessage({ item: message, index }) {
    const previous = messages[index - 1];
    const startsDay =
      !message.outboxRow && !(previous && isSameDay(previous.createdAt, message.createdAt));
    return (
      <MessageRow
        message={message}
        isOwn={message.userId === user.id}
        startsDay={startsDay}
        startsRun={startsDay || previous?.userId !== message.userId}
        spotlit={message.id === spotlightId}
        actions={actions}
        unseen={index < passedOver}
      />
    );
  }

  const isUnseen = ({ position, userId }) => position > (leftAt ?? Infinity) && userId !== user.id;

  return (
    <Activity mode={mode}>
      <FlashList
        ref={ref}
        role="region"
        aria-label={t("chat.messages")}
        data={messages}
        keyExtractor={keyOf}
        // A recycled row then keeps its shape, and only its words change.
        getItemType={({ userId }) => (userId === user.id ? "own" : "received")}
        renderItem={renderMessage}
        renderScrollComponent={listScroller}
        initialScrollIndex={startIndex < 0 ? undefined : startIndex}
        initialScrollIndexParams={startIndex < 0 ? undefined : { viewOffset: -3 * space.xxxl }}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOWS_WITHIN,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={() => hasOlder && loadMore(older)}
        onStartReachedThreshold={1.5}
        onEndReached={() => hasNewer && loadMore(newer)}
        onScroll={noteScroll}
        onContentSizeChange={() => newestMayGrow && showsNewest && onShowNewest()}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ListEdge isOpen={hasOlder} loading={older} end={query.data && t("chat.beginning")} />
        }
        ListHeaderComponentStyle={styles.start}
        ListFooterComponent={hasNewer ? <ListEdge isOpen loading={newer} /> : null}
        style={styles.underHeader}
        contentContainerStyle={styles.content}
      />
      {(hasNewer || leftAt !== null) && (
        <NewestButton
          // Further back in the room, the pages that come are not news.
          unseen={hasNewer ? 0 : messages.filter(isUnseen).length}
          busy={opening.isPending}
          onPress={onShowNewest}
        />
      )}
    </Activity>
  );
}

const styles = StyleSheet.create({
  // Messages slide behind the header's rounded corners.
  underHeader: { marginTop: -radius.xl },
  start: { paddingTop: radius.xl },
  content: { paddingBottom: space.xs },
});
