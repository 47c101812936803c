import { sendMessage } from "../../api/chat";
import { showSent } from "../../chat/room";

export default {
  sendMessage: {
    title: "chat.message",
    icon: "comment",
    send: sendMessage,
    onSent: showSent,
    invalidates: () => [],
  },
};
