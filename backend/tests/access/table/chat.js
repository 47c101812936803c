import { signedIn } from "../statuses.js";

const inRoom = (body) => () => ({ params: { country: "AD" }, body });

export default {
  "GET /chat/socket": [signedIn(400)],
  "GET /chat/:country": [signedIn(), inRoom()],
  "POST /chat/:country": [signedIn(201), inRoom({ text: "Is the pass open?" })],
  "GET /chat/:country/writers": [signedIn(), inRoom()],
};
