import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startServer } from "../support/server.js";

const server = await startServer();
after(server.stop);

test("a profile takes a tidy name, a language and a home country, and nothing else", async () => {
  const person = await server.addPerson();
  const changes = { displayName: "  Zoë \n Ann ", language: "de", homeCountry: "ad" };
  await person.patch("/me", { ...changes, role: "moderator", email: "other@example.org" });
  const { displayName, language, homeCountry, role, email } = (await person.get("/me")).body;
  assert.deepEqual(
    [displayName, language, homeCountry, role, email],
    ["Zoë Ann", "de", "AD", "user", person.email],
  );
});

test("of two people who want one name, only one gets it", async () => {
  const [one, other] = [await server.addPerson(), await server.addPerson()];
  const answers = await Promise.all([
    one.patch("/me", { displayName: "Лиса" }),
    other.patch("/me", { displayName: "ЛИСА" }),
  ]);
  const refused = answers.filter(({ status }) => status === 409);
  assert.equal(refused.length, 1);
  assert.deepEqual(refused[0].body.error.fields, { displayName: "validation.nameTaken" });
});

test("each bad field is named with its text key", async () => {
  const person = await server.addPerson();
  const { body } = await person.patch("/me", { displayName: "x", homeCountry: "ZZ" });
  assert.deepEqual(body.error.fields, {
    displayName: "validation.displayName",
    homeCountry: "validation.invalid",
  });
});

test("grant-plan starts and ends Plus, and refuses an address with no account", async () => {
  const person = await server.addPerson();
  const entitlement = async () => (await person.get("/me")).body.entitlement;
  await server.cli("grant-plan", person.email.toUpperCase(), "monthly");
  assert.equal((await entitlement()).active, true);

  await server.cli("grant-plan", person.email, "yearly", "--until", "2020-01-01T02:00:00+02:00");
  const { plan, expiresAt, active } = await entitlement();
  assert.deepEqual([plan, expiresAt, active], ["yearly", "2020-01-01T00:00:00.000Z", false]);

  const { code, stderr } = await server.cli("grant-plan", "typo@example.org", "yearly");
  assert.equal(code, 1);
  assert.match(stderr, /No account has the address typo@example.org/);
});
