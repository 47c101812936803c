import { tidyLine } from "@campfern/common/text";
import { render, screen } from "@testing-library/react-native";
import fc from "fast-check";

import MessageText from "../../components/chat/MessageText";
import {
  completeMention,
  matchingPeople,
  mentionAt,
  mentionedIn,
  splitMentions,
} from "../../utils/chat/mentions";
import { textDirection } from "../../utils/textDirection";

const person = (displayName) => ({ id: displayName, displayName });
const PEOPLE = ["Zoë", "Zoë Ann", "ليلى", "山田", "a.b (c)"].map(person);
const names = (people) => people.map(({ displayName }) => displayName);

test.each([
  ["@Zoë Ann and @ليلى, look", ["Zoë Ann", "ليلى"]],
  ["@zoë Anna is here, @ZOË", ["Zoë"]],
  ["こんにちは＠山田さん", ["山田"]],
  ["(@a.b (c))", ["a.b (c)"]],
  ["@Zoëlle wrote to post@Zoë", []],
])("%s mentions %j", (text, expected) => {
  expect(names(mentionedIn(text, PEOPLE))).toEqual(expected);
});

test.each([
  ["Hello @", names(PEOPLE)],
  ["@zoe", ["Zoë", "Zoë Ann"]],
  ["@Zoë ", ["Zoë Ann"]],
  ["@ann", ["Zoë Ann"]],
  ["شكرا @لي", ["ليلى"]],
  ["@Zoë Ann, ", []],
  ["meet @ ", []],
  ["post@zo", []],
])("typing %j suggests %j", (text, expected) => {
  const mention = mentionAt(text, text.length);
  expect(names(mention ? matchingPeople(PEOPLE, mention.typed) : [])).toEqual(expected);
});

test.each([
  ["Look, @zoë", ["Zoë"], "Look, @zoë"],
  ["Buy now", ["Zoë", "山田"], "Buy now @Zoë @山田"],
  ["@Zoë Ann, look", ["Zoë", "Zoë Ann"], "@Zoë Ann, look @Zoë"],
  ["Ask @Zoë", [], "Ask @Zoë"],
])("%j, which notified %j, shows as %j", async (text, notified, shown) => {
  await render(<MessageText testID="it" text={text} mentioned={notified.map(person)} tone={{}} />);
  expect(screen.getByTestId("it")).toHaveTextContent(shown);
});

test("a name is completed at the caret", () => {
  const text = "Ask @zo about it";
  expect(completeMention(text, mentionAt(text, 7), PEOPLE[1])).toEqual({
    text: "Ask @Zoë Ann about it",
    caret: 13,
  });
});

test("any name that is picked is a mention, and no text is lost around it", () => {
  const anyText = fc.string({ unit: "grapheme" });
  const anyone = anyText.map(tidyLine).filter(Boolean).map(person);
  const property = fc.property(anyone, anyText, (picked, rest) => {
    const { text } = completeMention(`Hi @${rest}`, { start: 3, typed: "" }, picked);
    expect(mentionedIn(text, [picked])).toEqual([picked]);
    expect(
      splitMentions(text, [picked])
        .map((part) => part.text)
        .join(""),
    ).toBe(text);
  });
  fc.assert(property, { seed: 5 });
});

test.each([
  ["12 ليلة at the lake", "rtl"],
  ["🏕 שלום", "rtl"],
  ["Thanks ليلى", "ltr"],
  ["123", "ltr"],
])("%s runs %s", (text, direction) => {
  expect(textDirection(text)).toBe(direction);
});
