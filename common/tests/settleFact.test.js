import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { choicesFor, NOT_SURE } from "../src/answers.js";
import { ANSWERS_COUNTED, settleFact } from "../src/settleFact.js";

const LAST_DAY = 20;

const cases = (maxLength = 30) =>
  fc.constantFrom("showers", "priceBand").chain((fact) => {
    const value = fc.constantFrom(...choicesFor(fact));
    const judged = fc.constantFrom(false, false, false, true);
    const answer = fc.record({ value, at: fc.nat(LAST_DAY), judged });
    return fc.record({ known: value, answers: fc.array(answer, { maxLength, size: "max" }) });
  });

const always = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 8, numRuns: 2000 });

const inTurn = (...values) => values.map((value, at) => ({ value, at }));
const thatCount = (answers) => answers.filter(({ value, judged }) => value !== NOT_SURE && !judged);

test("two campers and two thirds fill a fact, and no and free are values too", () => {
  const filled = (...values) => settleFact(null, inTurn(...values)).value;
  assert.equal(filled(true), null);
  assert.equal(filled(false, false), false);
  assert.equal(filled(0, 0, 1), 0);
  assert.equal(filled(true, true, true, false, false), null);
  assert.equal(filled(1, 1, 2, 3), null);
});

test("campers who are against a price but differ propose the newer one", () => {
  assert.deepEqual(settleFact(0, inTurn(3, 1)).dispute, { value: 1, count: 2, at: 1 });
});

test("answers never change a known fact", () =>
  always(cases(), ({ known, answers }) => {
    fc.pre(known !== null);
    const { value, support, dispute } = settleFact(known, answers);
    assert.equal(value, known);
    assert.equal(support?.value ?? known, known);
    assert.notEqual(dispute?.value, known);
  }));

test("a fact is filled exactly when two or more agree, and are twice as many as the rest", () =>
  always(cases(ANSWERS_COUNTED), ({ answers }) => {
    const all = thatCount(answers);
    const winners = all.filter(({ value }) => {
      const { length } = all.filter((other) => other.value === value);
      return length >= 2 && length >= 2 * (all.length - length);
    });
    const value = winners[0]?.value ?? null;
    const at = Math.max(...winners.map((winner) => winner.at));
    const support = value === null ? null : { value, count: winners.length, at };
    assert.deepEqual(settleFact(null, answers), { value, support, dispute: null });
  }));

test("a known fact is disputed exactly when two or more are against it", () =>
  always(cases(ANSWERS_COUNTED), ({ known, answers }) => {
    fc.pre(known !== null);
    const against = thatCount(answers).filter(({ value }) => value !== known);
    const giving = ({ value }) => against.filter((other) => other.value === value).length;
    const { dispute } = settleFact(known, answers);
    assert.equal(dispute?.count, against.length >= 2 ? against.length : undefined);
    if (dispute) assert.equal(giving(dispute), Math.max(...against.map(giving)));
  }));

test("the order in which answers are read makes no difference", () =>
  always(
    cases().chain(({ known, answers }) =>
      fc.tuple(
        fc.constant({ known, answers }),
        fc.shuffledSubarray(answers, { minLength: answers.length }),
      ),
    ),
    ([{ known, answers }, shuffled]) =>
      assert.deepEqual(settleFact(known, Object.freeze(shuffled)), settleFact(known, answers)),
  ));

test("not sure is the same as no answer", () =>
  always(cases(), ({ known, answers }) => {
    const sure = answers.filter(({ value }) => value !== NOT_SURE);
    assert.deepEqual(settleFact(known, answers), settleFact(known, sure));
  }));

test("judged answers neither fill nor dispute", () =>
  always(cases(), ({ known, answers }) => {
    const judged = answers.map((answer) => ({ ...answer, judged: true }));
    const { value, dispute } = settleFact(known, judged);
    assert.deepEqual([value, dispute], [known, null]);
  }));

test("one more camper who agrees never unsettles a fact", () =>
  always(cases(), ({ answers }) => {
    const { value } = settleFact(null, answers);
    assert.equal(settleFact(null, [...answers, { value, at: LAST_DAY + 1 }]).value, value);
  }));

test("seven new answers outweigh any number of old ones", () =>
  always(cases(), ({ known: value, answers }) => {
    fc.pre(value !== null);
    const fresh = Array(7).fill({ value, at: LAST_DAY + 1 });
    assert.equal(settleFact(null, [...answers, ...fresh]).value, value);
  }));
