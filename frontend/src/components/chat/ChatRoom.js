import { useDeferredValue, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import useChatJumps from "../../hooks/useChatJumps";
import useChatMessages from "../../hooks/useChatMessages";
import useChatRoom from "../../hooks/useChatRoom";
import useMessageActions from "../../hooks/useMessageActions";
import useTabOrderFromTop from "../../hooks/useTabOrderFromTop";
import { column } from "../../theme/tokens";
import Page from "../layout/Page";
import BlankState from "../ui/BlankState";
import Notice from "../ui/Notice";
import QueryState from "../ui/QueryState";
import Composer from "./Composer";
import MessageList from "./MessageList";
import RoomPicker from "./RoomPicker";
import RoomStatus from "./RoomStatus";

/** Goes to the message `soughtId`, if there is one, and then calls `onSought`. */
export default function ChatRoom({ user, country, onChangeRoom, soughtId, onSought }) {
  const { t } = useTranslation();
  const composer = useRef(null);
  const room = useChatRoom(user, country);
  const messages = useChatMessages(country, room.query.data);
  // The composer only suggests names from them, which can wait until the list has drawn them.
  const drawnMessages = useDeferredValue(messages);
  const { list, listKey, spotlightId, showMessage, showNewest } = useChatJumps(room);
  const actions = useMessageActions({ user, composer, showMessage });
  const isLoaded = room.query.data !== undefined;
  const listArea = useRef(null);
  useTabOrderFromTop(listArea);

  const seek = useEffectEvent((id) => showMessage(id).then(onSought));
  useEffect(() => {
    if (soughtId && isLoaded) seek(soughtId);
  }, [soughtId, isLoaded]);

  return (
    <Page
      title={t("chat.title")}
      titleFirst
      actions={<RoomPicker country={country} onChange={onChangeRoom} />}
      scroll={false}
      footer={
        user.suspended ? (
          <Notice tone="warning" icon="ban" text={t("rules.suspended")} />
        ) : (
          <Composer
            ref={composer}
            {...{ user, country }}
            messages={drawnMessages}
            onSent={showNewest}
          />
        )
      }
    >
      <View ref={listArea} style={styles.messages}>
        {messages.length > 0 ? (
          <MessageList
            key={listKey}
            ref={list}
            {...{ room, messages, user, spotlightId, actions }}
            onShowNewest={showNewest}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.blank}>
            <QueryState query={room.query}>
              {() => (
                <BlankState
                  icon="comments"
                  title={t("chat.empty.title")}
                  text={t("chat.empty.text")}
                />
              )}
            </QueryState>
          </ScrollView>
        )}
      </View>
      {/* Not in the footer, which must fit above the keyboard of a small phone. */}
      {(isLoaded || messages.length > 0) && (
        <View style={column}>
          <RoomStatus link={room.link} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
  blank: { flexGrow: 1 },
});
