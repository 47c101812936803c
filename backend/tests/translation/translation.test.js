import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import Fastify from "fastify";

import { readSettings } from "../../app/core/settings.js";
import { ALLOWANCES, spendAllowance } from "../../app/services/limits/allowances.js";
import { createTranslator } from "../../app/services/translation/translator.js";
import { ok } from "../support/community.js";
import { startServer } from "../support/server.js";

const TEXT = "La douche du camping est froide.";
const OFFERED = ["en", "fr", "nb", "pt-BR", "pt", "zh-Hant", "zh-Hans"];

const translated = (language, confidence = 90) => ({
  translatedText: "The shower is cold.",
  detectedLanguage: { language, confidence },
});

let received;
let answer;
beforeEach(() => {
  received = [];
  answer = () => translated("fr");
});

const libreTranslate = Fastify({ forceCloseConnections: true });
libreTranslate.get("/lt/languages", async () => OFFERED.map((code) => ({ code })));
libreTranslate.post("/lt/translate", async (request, reply) => {
  received.push(request);
  return answer(reply);
});
const address = await libreTranslate.listen({ host: "127.0.0.1", port: 0 });

let logged = "";
const server = await startServer({
  env: { TRANSLATE_URL: `${address}/lt/`, LOG_LEVEL: "debug" },
  parts: (settings) => ({ translator: createTranslator(settings) }),
  logStream: { write: (line) => (logged += line) },
});
after(() => Promise.all([server.stop(), libreTranslate.close()]));

const reader = await server.addPerson();
const translate = (fields, person = reader) =>
  person.post("/translate", { text: TEXT, target: "en", ...fields });

async function assertRefused(call, expected) {
  const { status, body } = await call;
  assert.equal(`${status} ${body.error?.code}`, expected);
}

function handIn(context, translator) {
  const usual = server.ctx.translator;
  server.ctx.translator = translator;
  context.after(() => (server.ctx.translator = usual));
}

test("the translator is given the text and the language, and nothing about the reader", async () => {
  assert.deepEqual(await ok(translate({ author: "Zoë" })), {
    text: "The shower is cold.",
    source: "fr",
  });
  const [{ body, headers }] = received;
  assert.deepEqual(body, { q: TEXT, source: "auto", target: "en", format: "text" });
  assert.equal(headers.authorization, undefined);
});

test("languages go out under LibreTranslate's codes, and come back under ours", async () => {
  answer = () => translated("zh-Hant");
  for (const target of ["zh", "pt", "nb"]) {
    assert.equal((await ok(translate({ target }))).source, "zh");
  }
  assert.deepEqual(
    received.map(({ body }) => body.target),
    ["zh-Hans", "pt", "nb"],
  );
  answer = () => ({ translatedText: "Cold" });
  assert.deepEqual(await ok(translate()), { text: "Cold", source: null });
});

test("a language that the translator lacks has its own code", async () => {
  await assertRefused(translate({ target: "hr" }), "422 language_unsupported");
  assert.deepEqual(received, []);

  const error = "English (en) is not available as a target language from French (fr)";
  for (answer of [() => translated("en", 0), (reply) => reply.code(400).send({ error })]) {
    await assertRefused(translate(), "422 language_unsupported");
  }
});

test("any other failure is a 503, is not sent on, and leaves the text out of the log", async () => {
  const failures = [
    (reply) => reply.code(500).send({ error: `Cannot translate text: ${TEXT}` }),
    (reply) => reply.code(400).send({ error: "Please get an API key" }),
    (reply) => reply.type("text/html").send(TEXT),
    (reply) => reply.redirect("/lt/translate", 307),
    (reply) => reply.hijack().raw.destroy(),
    () => ({ translatedText: [TEXT] }),
  ];
  for (answer of failures) await assertRefused(translate(), "503 translation_unavailable");
  assert.equal(received.length, failures.length);
  assert.match(logged, /LibreTranslate's answer/);
  assert.doesNotMatch(logged, /douche/);
});

test("a translator that never answers is given up on", async (context) => {
  handIn(context, createTranslator(server.ctx.settings, { timeLimitMs: 200 }));
  answer = () => new Promise(() => {});
  await assertRefused(translate(), "503 translation_unavailable");
});

test("the longest post is translated, and bad input is refused", async () => {
  await ok(translate({ text: "é".repeat(2000) }));
  const bad = [{ text: " \n" }, { text: "a".repeat(2001) }, { text: [TEXT] }, { target: "xx" }];
  for (const fields of bad) await assertRefused(translate(fields), "400 invalid");
});

test("each reader has an allowance of translations", async () => {
  const keen = await server.addPerson();
  const spend = () => spendAllowance(server.ctx, "translations", keen.id);
  await Promise.allSettled(Array.from({ length: ALLOWANCES.translations.count + 5 }, spend));
  await assertRefused(translate({}, keen), "429 rate_limited");
  await ok(translate());
});

test("the app is told whether there is a translator, and the link's address", async (context) => {
  const config = await ok(server.guest.get("/config"));
  assert.equal(config.translatesOnline, true);
  assert.equal(config.translateLink, server.ctx.settings.translateLink);

  handIn(context, createTranslator(readSettings({ ...server.env, TRANSLATE_URL: "" })));
  assert.equal((await ok(server.guest.get("/config"))).translatesOnline, false);
  await assertRefused(translate(), "503 translation_unavailable");
});

test("the link must be https and have a place for the text", () => {
  const read = (link) => readSettings({ ...server.env, TRANSLATE_LINK: link }).translateLink;
  assert.match(read(""), /^https:.*\{target\}.*\{text\}/);
  assert.equal(read("https://words.example/#{text}"), "https://words.example/#{text}");
  for (const link of ["http://words.example/{text}", "https://words.example", "https://{text}"]) {
    assert.throws(() => read(link), /Set TRANSLATE_LINK to/);
  }
});
