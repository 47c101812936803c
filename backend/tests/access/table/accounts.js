import { anyone, signedIn } from "../statuses.js";

async function mailedCode({ server, author: { email } }) {
  await server.guest.post("/auth/code", { email });
  return { body: { email, code: server.mailbox.codeFor(email) } };
}

export default {
  "GET /health": [anyone()],
  "POST /auth/code": [anyone(204), ({ author }) => ({ body: { email: author.email } })],
  "POST /auth/verify": [anyone(), mailedCode],
  "POST /auth/sign-out": [signedIn(204)],
  "GET /me": [signedIn()],
  "PATCH /me": [signedIn(), () => ({ body: { homeCountry: "AD" } })],
  "DELETE /me": [signedIn(204)],
};
