import { MAX_MENTIONS } from "@campfern/common/chat";
import { newMessage } from "@campfern/common/schemas/chat";
import { useMemo, useRef, useState } from "react";
import { useWatch } from "react-hook-form";

import { ApiError } from "../services/api/ApiError";
import { discardRow, enqueue } from "../services/outbox/outbox";
import {
  completeMention,
  distinctPeople,
  isPastName,
  mentionAt,
  mentionedIn,
} from "../utils/chat/mentions";
import { quoteOf } from "../utils/chat/timeline";
import { newId } from "../utils/newId";
import useDraft from "./useDraft";
import useMentionSuggestions from "./useMentionSuggestions";
import usePushOffer from "./usePushOffer";
import useSchemaForm from "./useSchemaForm";
import { SLIDE_MS } from "./useSheetMotion";

const SCHEMA = newMessage.pick({ text: true }).loose();
const BLANK = { text: "", replyTo: null, picked: [] };

/** The message being written in a room: its text, the one it replies to, and whom it mentions. */
export default function useComposer({ user, country, messages, onSent }) {
  const input = useRef(null);
  const offerPush = usePushOffer();
  const form = useSchemaForm(SCHEMA, {
    defaultValues: BLANK,
    reValidateMode: "onSubmit",
    onSubmit: send,
  });
  const forgetDraft = useDraft(form, `chat.${country}`);
  const { text, replyTo, picked } = useWatch({ control: form.control });
  const [caret, setCaret] = useState({ at: 0, isPlaced: false });

  const authors = useMemo(() => {
    const others = messages.filter(({ userId }) => userId !== user.id);
    return distinctPeople(others.map(({ author }) => author).reverse());
  }, [messages, user.id]);
  const mention = mentionAt(text, caret.at);
  const isOpen = mention && !picked.some((person) => isPastName(mention.typed, person));
  const { writers, suggested } = useMentionSuggestions(
    country,
    isOpen ? mention.typed : undefined,
    authors,
  );

  async function send(written) {
    const mentioned = mentionedIn(written.text, [...written.picked, ...writers, ...authors]);
    if (mentioned.length > MAX_MENTIONS) {
      throw new ApiError({ code: "invalid", fields: { reason: "chat.rules.mentions" } });
    }
    const { text, replyTo } = written;
    const payload = { id: newId(), country, text, mentioned, replyTo, replyToId: replyTo?.id };
    // Emptied first, so that the next message's first letters are not swept away with this one.
    form.reset(BLANK);
    try {
      // One lane for all rooms, as there is one rate limit.
      await enqueue({ kind: "chatMessage", lane: "chat", label: text, payload });
    } catch (error) {
      form.reset(written, { keepDefaultValues: true });
      throw error;
    }
    forgetDraft();
    onSent();
    offerPush();
  }

  function change(values) {
    form.clearErrors();
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
    input.current?.focus();
  }

  return {
    form,
    input,
    text,
    replyTo,
    suggested,
    selection: caret.isPlaced ? { start: caret.at, end: caret.at } : undefined,
    moveCaret: (at) => setCaret({ at, isPlaced: false }),
    type: (typed) => change({ text: typed }),

    reply(message) {
      change({ replyTo: message && quoteOf(message) });
      // The message's menu holds the focus until it has slid away.
      setTimeout(() => input.current?.focus(), 2 * SLIDE_MS);
    },

    pick(person) {
      const completed = completeMention(text, mention, person);
      change({ text: completed.text, picked: [...picked, person] });
      setCaret({ at: completed.caret, isPlaced: true });
    },

    /** Takes a refused message back out of the outbox. */
    edit(message) {
      const both = [text, message.text].filter(Boolean).join("\n");
      change({ text: both, replyTo: message.replyTo, picked: [...picked, ...message.mentioned] });
      return discardRow(message.outboxRow);
    },
  };
}
