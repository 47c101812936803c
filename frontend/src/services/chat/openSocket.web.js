import { BEARER_PROTOCOL } from "@campfern/common/chat";

export const openSocket = (address, token) => new WebSocket(address, [BEARER_PROTOCOL, token]);
