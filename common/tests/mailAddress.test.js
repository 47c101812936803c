import assert from "node:assert/strict";
import { test } from "node:test";
import { domainToASCII } from "node:url";

import { readableAddress } from "../src/mailAddress.js";
import { email } from "../src/schemas/account.js";

test("a domain in any script is stored as the URL standard writes it, and reads as typed", () => {
  for (const domain of [
    "müller.de",
    "straße.de",
    "почта.рф",
    "例子.中国",
    "مثال.مصر",
    "col·legi.cat",
  ]) {
    const stored = email.parse(`anna@${domain}`);
    assert.equal(stored, `anna@${domainToASCII(domain)}`);
    assert.equal(readableAddress(stored), `anna@${domain}`);
  }
});

test("every way to type a domain gives one address", () => {
  for (const domain of ["MÜLLER.de", "mu\u0308ller.de", "müller。ｄｅ", "XN--MLLER-KVA.de"]) {
    assert.equal(email.parse(`anna@${domain}`), "anna@xn--mller-kva.de");
  }
});

test("what ordinary mail cannot carry is refused", () => {
  const tooLongOnceEncoded = `anna@${"ü".repeat(60)}.de`;
  for (const typed of [
    "jürgen@example.org",
    "anna@müller",
    "anna@müller.de»",
    tooLongOnceEncoded,
  ]) {
    assert.equal(email.safeParse(typed).error?.issues[0].message, "validation.email", typed);
  }
});

test("a domain that only looks like punycode reads as it is stored", () => {
  for (const stored of ["anna@xn--9.de", "anna@xn--a.de"]) {
    assert.equal(readableAddress(stored), stored);
  }
});
