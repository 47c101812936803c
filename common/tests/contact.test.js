import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { readPhone, readWebsite } from "../src/contact.js";

test("a phone number keeps its digits however they are grouped", () => {
  const groups = fc.array(fc.stringMatching(/^[1-9]\d{1,2}$/), { minLength: 3, maxLength: 5 });
  const prefix = fc.constantFrom("+", "00", "+ ", "Tel: +", "\u202a+");
  const gap = fc.constantFrom("", " ", "\u00a0", "-", "–", ".", " / ");
  const property = fc.property(prefix, groups, gap, (start, digits, between) => {
    const number = readPhone(start + digits.join(between));
    assert.equal(number.replaceAll(" ", ""), `+${digits.join("")}`);
    assert.equal(readPhone(number), number);
  });
  fc.assert(property, { seed: 7 });
});

test("a host with accents is still a website after many calls", () => {
  const links = new Set(Array.from({ length: 20_000 }, () => readWebsite("https://bär.example")));
  assert.deepEqual([...links], ["https://xn--br-via.example/"]);
});
