import { addSite } from "@campfern/backend/testing/campsites";
import { newRoom, say } from "@campfern/backend/testing/chat";

import { composerOf } from "../support/chatting.js";
import { addPlaces } from "../support/exploring.js";
import { expect, test } from "../support/fixtures.js";

test.use({ language: "ar" });

const leftOf = async (element) => (await element.boundingBox()).x;

/** Checks that these `pieces` of an element's text are drawn in this order, from the left. */
async function expectFromLeft(element, pieces) {
  const drawn = await element.evaluate((root, sought) => {
    const texts = [root, ...root.querySelectorAll("*")].flatMap((one) => [...one.childNodes]);
    function edgeOf(piece) {
      const text = texts.find(({ data }) => data?.includes(piece));
      const range = new Range();
      range.setStart(text, text.data.indexOf(piece));
      range.setEnd(text, text.data.indexOf(piece) + piece.length);
      return range.getBoundingClientRect().left;
    }
    return sought.toReversed().sort((a, b) => edgeOf(a) - edgeOf(b));
  }, pieces);
  expect(drawn).toEqual(pieces);
}

test("Arabic runs from right to left, and leaves what must not turn", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  await addPlaces(server, [{ name: "Ashwick", kind: "town", ...patch.at(3, 3) }]);
  const site = await addSite(server, {
    name: "Cedar Well",
    phone: "+44 1632 960 123",
    ...patch.at(3, 4),
  });
  const [me, nils] = await Promise.all(["Wren", "Nils"].map((name) => server.addPerson({ name })));
  const room = newRoom();
  const { id: replyToId } = await say(me, room, "Is مخيم النخيل open?");
  await say(nils, room, "@Wren نعم، وفيه WiFi!", { mentions: [me.id], replyToId });
  const page = await openApp(`/campsites/${site.id}`, { as: me, position: patch.centre });
  const middle = page.viewportSize().width / 2;

  await test.step("the way back is on the right, and points there", async () => {
    await page.getByRole("heading", { name: site.name }).waitFor();
    const back = page.getByRole("button", { name: t("ui.back"), exact: true });
    expect(await leftOf(back)).toBeGreaterThan(middle);
    await expect(back.locator("[aria-hidden]").first()).toHaveCSS("transform", /^matrix\(-1,/);
  });

  await test.step("a phone number keeps its groups, and a line opens with its town", async () => {
    await expectFromLeft(page.getByText(/1632 960/), ["+", "44", "1632", "960", "123"]);
    await expectFromLeft(page.getByText(/Ashwick.*5/), ["5", "Ashwick"]);
  });

  await test.step("each message runs its own way, and the tabs start on the right", async () => {
    await page.goto(`/chat/${room}`);
    const [mine, theirs] = [page.getByText("open?").first(), page.getByText("WiFi!")];
    await expectFromLeft(mine, ["Is", "النخيل", "مخيم", "open", "?"]);
    await expectFromLeft(theirs, ["!", "WiFi", "نعم", "@", "Wren"]);
    expect(await leftOf(mine)).toBeLessThan(await leftOf(theirs));
    expect(await leftOf(page.getByRole("tab").first())).toBeGreaterThan(middle);
    await expect(composerOf({ page, t })).toHaveCSS("direction", "rtl");
  });
});
