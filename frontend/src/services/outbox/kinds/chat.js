import { postToRoom } from "../../api/chat";
import { showSent } from "../../chat/room";

export default {
  chatMessage: {
    title: "chat.message",
    icon: "comment",
    send: postToRoom,
    onSent: showSent,
    invalidates: () => [],
  },
};
