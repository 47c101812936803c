import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { after, test } from "node:test";

import { readSettings } from "../../app/core/settings.js";
import { startServer } from "../support/server.js";

const SCRIPT = `index-${"0".repeat(32)}.js`;
const webAppFolder = await mkdtemp(path.join(os.tmpdir(), "campfern-web-"));
await writeFile(path.join(webAppFolder, "index.html"), "<title>Campfern</title>");
await writeFile(path.join(webAppFolder, SCRIPT), "start();");

const FINGERPRINTS = ["AB", "0C"].map((byte) => Array(32).fill(byte).join(":"));
const env = {
  CONTACT_EMAIL: " help@campfern.example ",
  APPLE_APP_ID: "ABCDE12345.app.campfern.mobile",
  ANDROID_FINGERPRINTS: FINGERPRINTS.join(", ").toLowerCase(),
};

const server = await startServer({ webAppFolder, env });
after(() => Promise.all([server.stop(), rm(webAppFolder, { recursive: true })]));

const fetchPath = (address, options) => fetch(`${server.origin}${address}`, options);

test("a deep link gets the app's page, which is never cached; hashed files always are", async () => {
  const page = await fetchPath("/campsites/anything?from=a.friend");
  assert.equal(await page.text(), "<title>Campfern</title>");
  assert.equal(page.headers.get("cache-control"), "no-cache");
  assert.match(page.headers.get("content-security-policy"), /script-src 'self'/);
  assert.match((await fetchPath(`/${SCRIPT}`)).headers.get("cache-control"), /immutable/);
});

test("a missing file or API path is not answered with the page", async () => {
  for (const address of ["/missing.js", "/api/v1/missing"]) {
    assert.equal((await (await fetchPath(address)).json()).error.code, "not_found");
  }
});

test("malformed and oversized requests get the usual error shape", async () => {
  const headers = { "Content-Type": "application/json" };
  const codeFor = async (body) => {
    const response = await fetchPath("/api/v1/auth/code", { method: "POST", headers, body });
    return (await response.json()).error.code;
  };
  assert.equal(await codeFor("{"), "invalid");
  assert.equal(await codeFor("null"), "invalid");
  assert.equal(await codeFor(JSON.stringify({ email: "a".repeat(70_000) })), "too_large");
  assert.equal((await server.guest.get("/%E0%A4%A")).body.error.code, "invalid");
});

test("every missing or wrong setting is named at once", () => {
  assert.throws(
    () => readSettings({ DATABASE_URL: " ", PORT: "eighty", MAIL_FROM: "a@example.org" }),
    ({ message }) => message.match(/(?<=^Set )\w+/gm).join() === "DATABASE_URL,PORT,SMTP_URL",
  );
});

test("the phones can check that the app may open shared campsite links", async () => {
  const apple = await fetchPath("/.well-known/apple-app-site-association");
  assert.match(apple.headers.get("content-type"), /^application\/json/);
  assert.deepEqual((await apple.json()).applinks.details, [
    { appIDs: [env.APPLE_APP_ID], components: [{ "/": "/campsites/*" }] },
  ]);
  const [{ target }] = await (await fetchPath("/.well-known/assetlinks.json")).json();
  assert.deepEqual(target, {
    namespace: "android_app",
    package_name: "app.campfern.mobile",
    sha256_cert_fingerprints: FINGERPRINTS,
  });
});

test("the app is told the operator's contact, which is the mail's sender unless set", async () => {
  assert.equal((await server.guest.get("/config")).body.contactEmail, "help@campfern.example");
  assert.equal(
    readSettings({ ...server.env, CONTACT_EMAIL: "" }).contactEmail,
    "hello@campfern.example",
  );
});

test("a contact, an app's id or a fingerprint that would not work is refused", () => {
  const sha1 = Array(20).fill("AB").join(":");
  const wrong = {
    CONTACT_EMAIL: "help",
    APPLE_APP_ID: "app.campfern.mobile",
    ANDROID_FINGERPRINTS: sha1,
  };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(() => readSettings({ ...server.env, [name]: value }), RegExp(`Set ${name} to`));
  }
});
