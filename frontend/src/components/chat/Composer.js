import { MAX_MESSAGE_LENGTH } from "@campfern/common/chat";
import { characterCount, tidyText } from "@campfern/common/text";
import { memo, useImperativeHandle } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useComposer from "../../hooks/useComposer";
import { space } from "../../theme/tokens";
import FormError from "../form/FormError";
import Notice from "../ui/Notice";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import ColourButton from "./ColourButton";
import MentionSuggestions from "./MentionSuggestions";
import MessageInput from "./MessageInput";
import Quote from "./Quote";

const COUNT_FROM = MAX_MESSAGE_LENGTH - 100;

/** Its `ref` has `reply(message)` and `edit(message)`, so that typing redraws nothing but itself. */
function Composer({ ref, ...room }) {
  const { t } = useTranslation();
  const { form, input, text, replyTo, reply, edit, ...composer } = useComposer(room);
  useImperativeHandle(ref, () => ({ reply, edit }));
  const length = characterCount(tidyText(text));
  const objection = form.formState.errors.text?.message;

  return (
    <>
      <FormError form={form} />
      {objection && <Notice tone="danger" text={t(objection)} />}
      <MentionSuggestions people={composer.suggested} onPick={composer.pick} />
      {replyTo && composer.suggested.length === 0 && (
        <View style={styles.line}>
          <Quote quote={replyTo} lines={1} style={styles.fill} />
          <RoundButton
            icon="xmark"
            variant="plain"
            label={t("chat.cancelReply")}
            onPress={() => reply(null)}
          />
        </View>
      )}
      {length > COUNT_FROM && (
        <Text
          variant="caption"
          color={length > MAX_MESSAGE_LENGTH ? "danger" : "textSoft"}
          style={styles.count}
        >
          {`${length}/${MAX_MESSAGE_LENGTH}`}
        </Text>
      )}
      <View style={styles.line}>
        <MessageInput
          ref={input}
          value={text}
          selection={composer.selection}
          invalid={Boolean(objection)}
          onChangeText={composer.type}
          onSelectionChange={({ nativeEvent }) => composer.moveCaret(nativeEvent.selection.end)}
          onEnter={() => length > 0 && form.submit()}
          after={<ColourButton />}
        />
        <RoundButton
          icon="paper-plane"
          variant="primary"
          label={t("chat.send")}
          disabled={length === 0}
          onPress={form.submit}
        />
      </View>
    </>
  );
}

export default memo(Composer);

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-end", gap: space.xs },
  fill: { flex: 1 },
  count: { alignSelf: "flex-end" },
});
